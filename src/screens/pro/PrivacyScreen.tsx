import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function PrivacyScreen(): ReactElement {
  return <WithGame title="Privacy">{() => <Screen title="Privacy" />}</WithGame>;
}
