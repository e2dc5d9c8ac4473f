import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDelete } from '../../../context/actions';
import { useFormat } from '../../../context/useFormat';
import { usePaged } from '../../../context/usePaged';
import { percentOf } from '../../../domain/percent';
import { gradeOf } from './grades';

const SHOWN_AT_FIRST = 3;

export function PastRuns({ quizId }: { quizId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useDelete();
  const { items, more } = usePaged(
    ['quizRuns', quizId],
    ['quizRuns'],
    (db, limit) => db.list('quizRuns', { where: { quizId }, descending: true, limit }),
    SHOWN_AT_FIRST,
  );
  if (!items?.length) return null;
  return (
    <>
      <SectionHeader title={t('quizzes.pastRuns')} />
      <RowCard>
        {items.map(({ id, correct, total, finishedAt }) => (
          <Row
            key={id}
            title={t('quizzes.score', { correct, total })}
            subtitle={format.moment(finishedAt)}
            controls={
              <>
                <Badge
                  tone={gradeOf(correct, total).tone}
                  label={t('training.percent', { percent: percentOf(correct, total) })}
                />
                <IconButton
                  icon="trash-outline"
                  tone="muted"
                  label={t('quizzes.deleteRun', { when: format.moment(finishedAt) })}
                  onPress={() => remove('quizRuns', id)}
                />
              </>
            }
          />
        ))}
        {more && <Button kind="plain" label={t('quizzes.moreRuns')} onPress={more} />}
      </RowCard>
    </>
  );
}
