import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useWrite } from '../../context/actions';
import { restartSync } from '../../context/sync';
import { wordsOf } from '../../domain/records';
import { requeueLeftovers, type SyncSummary } from '../../services/sync/summary';

/** Reports the records that sync set aside or skipped, and offers another try. */
export function SyncLeftovers({ summary }: { summary: SyncSummary }): ReactElement | null {
  const { t } = useTranslation();
  const client = useQueryClient();
  const write = useWrite();
  const { setAside, setAsideExamples, skipped } = summary;
  if (setAside + skipped === 0) return null;

  const retry = (): void =>
    write(requeueLeftovers, { once: 'retry', onDone: () => void restartSync(client) });
  return (
    <>
      {skipped > 0 && <Banner tone="orange" message={t('sync.skipped', { count: skipped })} />}
      {setAside > 0 && <Banner tone="orange" message={t('sync.setAside', { count: setAside })} />}
      {setAsideExamples.map(({ id, type, fields }) => {
        const kind = t(`kinds.${type}`);
        const [title] = wordsOf(type, fields ?? {});
        return (
          <Text key={id} variant="small" numberOfLines={1}>
            {title ? t('sync.namedRecord', { kind, title }) : kind}
          </Text>
        );
      })}
      <Button compact kind="secondary" label={t('common.tryAgain')} onPress={retry} />
    </>
  );
}
