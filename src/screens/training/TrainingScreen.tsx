import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function TrainingScreen(): ReactElement {
  return <WithGame title="Training">{() => <Screen title="Training" />}</WithGame>;
}
