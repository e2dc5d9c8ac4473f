import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function ReviewScreen(): ReactElement {
  return <WithGame title="Review">{() => <Screen title="Review" />}</WithGame>;
}
