import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RankEntry } from '../../domain/ranks';
import { FormSheet } from '../shared/FormSheet';
import { RankFields } from './RankFields';
import { useRankForm } from './useRankForm';

/** Edits or deletes an entry. */
export function RankSheet({
  entry,
  onClose,
}: {
  entry: RankEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, gameId, date, note } = entry;
  const form = useRankForm({
    gameId,
    id,
    initial: { date, note, points: String(entry.points ?? ''), character: entry.character ?? '' },
    labelFor: () => entry.rankLabel,
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('progress.edit')}
      form={form}
      deletes={['rankEntries', id]}
      onClose={onClose}
    >
      <RankFields gameId={gameId} form={form} />
    </FormSheet>
  );
}
