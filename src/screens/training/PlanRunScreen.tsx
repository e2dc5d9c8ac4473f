import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function PlanRunScreen(): ReactElement {
  return <WithGame title="PlanRun">{() => <Screen title="PlanRun" />}</WithGame>;
}
