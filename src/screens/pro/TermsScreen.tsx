import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function TermsScreen(): ReactElement {
  return <WithGame title="Terms">{() => <Screen title="Terms" />}</WithGame>;
}
