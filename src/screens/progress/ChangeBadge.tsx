import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { useFormat } from '../../context/useFormat';

/** Points gained or lost. Nothing where they did not move. */
export function ChangeBadge({ change }: { change: number | null }): ReactElement | null {
  const format = useFormat();
  return change ? <Badge label={format.signed(change)} tone={change > 0 ? 'good' : 'bad'} /> : null;
}
