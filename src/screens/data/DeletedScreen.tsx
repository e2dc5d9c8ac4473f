import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function DeletedScreen(): ReactElement {
  return <WithGame title="Deleted">{() => <Screen title="Deleted" />}</WithGame>;
}
