import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function PlayersScreen(): ReactElement {
  return <WithGame title="Players">{() => <Screen title="Players" />}</WithGame>;
}
