import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function BriefScreen(): ReactElement {
  return <WithGame title="Brief">{() => <Screen title="Brief" />}</WithGame>;
}
