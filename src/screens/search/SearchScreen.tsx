import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function SearchScreen(): ReactElement {
  return <WithGame title="Search">{() => <Screen title="Search" />}</WithGame>;
}
