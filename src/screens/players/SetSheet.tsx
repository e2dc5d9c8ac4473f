import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { useForm } from '../../context/useForm';
import { useToday } from '../../context/useToday';
import type { RivalSet } from '../../domain/sets';
import { readWholeNumber } from '../../domain/text';
import { correctSet, logSet, playerNamed } from '../../services/players';
import { FormSheet } from '../shared/FormSheet';
import { HandleField } from './HandleField';
import { ScoreFields } from './ScoreFields';
import { useSetToast } from './useSetToast';

interface Props {
  gameId: string;
  /** Without one, the sheet asks who the opponent was. */
  profileId?: string;
  /** What that opponent played, which becomes a new profile's main. */
  character?: string;
  /** The set to correct. */
  set?: RivalSet;
  onClose: () => void;
}

export function SetSheet({ gameId, profileId, character, set, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const announce = useSetToast();
  const form = useForm({
    draftKey: `set:${set?.id ?? `new:${profileId ?? gameId}`}`,
    initial: {
      handle: '',
      myScore: String(set?.myScore ?? ''),
      theirScore: String(set?.theirScore ?? ''),
      date: set?.date ?? today,
    },
    save: async (tx, values) => {
      const result = {
        date: values.date,
        myScore: readWholeNumber(values.myScore) ?? NaN,
        theirScore: readWholeNumber(values.theirScore) ?? NaN,
      };
      if (set) return correctSet(tx, set, result);
      const id = profileId ?? (await playerNamed(tx, gameId, values.handle, character)).id;
      return logSet(tx, id, result);
    },
    onSaved: (saved) => {
      onClose();
      if (!set) announce(saved);
    },
  });
  return (
    <FormSheet
      title={t(set ? 'rivalry.editSet' : 'rivalry.logSet')}
      form={form}
      deletes={['rivalSets', set?.id]}
      onClose={onClose}
    >
      {!profileId && (
        <HandleField
          gameId={gameId}
          label={t('rivalry.opponentHandle')}
          {...form.field('handle')}
        />
      )}
      <ScoreFields mine={form.field('myScore')} theirs={form.field('theirScore')} />
      <DateField label={t('common.date')} {...form.field('date')} />
    </FormSheet>
  );
}
