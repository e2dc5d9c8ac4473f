import { useForm, type Form } from '../../context/useForm';
import type { RankEntry } from '../../domain/ranks';
import { readWholeNumber } from '../../domain/text';
import { saveRankEntry } from '../../services/progress';

interface RankValues {
  points: string;
  /** Null until typed: it follows the character. */
  rankLabel: string | null;
  character: string;
  date: string;
  note: string;
}

export type RankForm = Form<RankValues> & { rankLabel: string };

interface Options {
  gameId: string;
  /** The entry being edited. */
  id?: string;
  initial: Omit<RankValues, 'rankLabel'>;
  labelFor: (character: string) => string;
  onSaved: (entry: RankEntry) => void;
}

export function useRankForm({ gameId, id, initial, labelFor, onSaved }: Options): RankForm {
  const labelOf = (values: RankValues): string => values.rankLabel ?? labelFor(values.character);
  const form = useForm<RankValues, RankEntry>({
    draftKey: `rank:${id ?? `new:${gameId}`}`,
    initial: { ...initial, rankLabel: null },
    save: (tx, values) =>
      saveRankEntry(tx, id, {
        ...values,
        gameId,
        rankLabel: labelOf(values),
        points: readWholeNumber(values.points),
      }),
    onSaved,
  });
  return { ...form, rankLabel: labelOf(form.values) };
}
