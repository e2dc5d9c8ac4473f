import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { outcomeOf, scoreText, type Outcome, type RivalSet } from '../../domain/sets';
import type { Tone } from '../../styles/theme';

export const OUTCOME_TONES: Record<Outcome, Tone> = { win: 'good', loss: 'bad', tie: 'muted' };

/** A result in short: `W 3–2`, or just `W` for a tap on +W. */
export function SetBadge({ set }: { set: RivalSet }): ReactElement {
  const { t } = useTranslation();
  const outcome = outcomeOf(set);
  const letter = t(`rivalry.letters.${outcome}`);
  return (
    <Badge
      tone={OUTCOME_TONES[outcome]}
      label={set.quick ? letter : `${letter} ${scoreText(set)}`}
    />
  );
}
