import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function PaywallScreen(): ReactElement {
  return <WithGame title="Paywall">{() => <Screen title="Paywall" />}</WithGame>;
}
