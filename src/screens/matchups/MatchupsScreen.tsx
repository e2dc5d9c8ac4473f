import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function MatchupsScreen(): ReactElement {
  return <WithGame title="Matchups">{() => <Screen title="Matchups" />}</WithGame>;
}
