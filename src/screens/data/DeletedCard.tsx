import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useWrite } from '../../context/actions';
import { showError, showToast } from '../../context/toasts';
import { useFormat } from '../../context/useFormat';
import { wordsOf, type AnyFields, type RecordType } from '../../domain/records';
import { shorten } from '../../domain/text';
import type { Transaction } from '../../services/database/transaction';
import { erasedAt } from '../../services/recentlyDeleted';
import { useReplayFiles } from '../study/useVideoFiles';

interface Props {
  type: RecordType;
  fields: AnyFields;
  since: number;
  count?: number;
  /** Shows the whole text, for copying a part of it. */
  whole?: boolean;
  restore: (tx: Transaction) => Promise<void>;
  erase: (tx: Transaction) => Promise<void>;
}

export function DeletedCard({
  type,
  fields,
  since,
  count = 1,
  whole,
  restore,
  erase,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const files = useReplayFiles();
  const [erasing, setErasing] = useState(false);
  const kind = count > 1 ? `${t(`kinds.${type}`)} × ${format.number(count)}` : t(`kinds.${type}`);
  const day = typeof fields.date === 'string' ? [format.day(fields.date)] : [];
  const words = count > 1 ? '' : [...wordsOf(type, fields), ...day].join(' · ');
  const eraseWithVideos = (): void =>
    write(erase, { onDone: () => void files.sweep().catch(showError) });

  return (
    <Card role="group" aria-label={shorten(words, 80) || kind}>
      <Inline wrap>
        <Column grow gap={2}>
          <Text variant="strong">{kind}</Text>
          <Text variant="small" tone="muted">
            {t('deleted.until', { date: format.day(erasedAt(since)) })}
          </Text>
        </Column>
        <Button
          compact
          kind="secondary"
          label={t('deleted.restore')}
          onPress={() =>
            write(restore, {
              once: 'restore',
              onDone: () => showToast(t('deleted.restored', { kind })),
            })
          }
        />
        <IconButton
          icon="trash-outline"
          tone="bad"
          label={t('deleted.erase')}
          onPress={() => setErasing(true)}
        />
      </Inline>
      {!!words && (
        <Text selectable numberOfLines={whole ? undefined : 3}>
          {words}
        </Text>
      )}
      {erasing && (
        <ConfirmSheet
          title={t('deleted.eraseTitle')}
          message={t(whole ? 'deleted.eraseTextMessage' : 'deleted.eraseMessage')}
          confirm={{ label: t('deleted.erase'), onPress: eraseWithVideos }}
          onClose={() => setErasing(false)}
        />
      )}
    </Card>
  );
}
