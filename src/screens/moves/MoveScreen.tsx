import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function MoveScreen(): ReactElement {
  return <WithGame title="Move">{() => <Screen title="Move" />}</WithGame>;
}
