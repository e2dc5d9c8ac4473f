import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function FocusScreen(): ReactElement {
  return <WithGame title="Focus">{() => <Screen title="Focus" />}</WithGame>;
}
