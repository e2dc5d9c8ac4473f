import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function ProgressScreen(): ReactElement {
  return <WithGame title="Progress">{() => <Screen title="Progress" />}</WithGame>;
}
