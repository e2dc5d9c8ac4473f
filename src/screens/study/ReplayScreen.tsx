import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function ReplayScreen(): ReactElement {
  return <WithGame title="Replay">{() => <Screen title="Replay" />}</WithGame>;
}
