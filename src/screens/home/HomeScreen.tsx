import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function HomeScreen(): ReactElement {
  return <WithGame title="Home">{() => <Screen title="Home" />}</WithGame>;
}
