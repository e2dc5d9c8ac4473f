import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function TechScreen(): ReactElement {
  return <WithGame title="Tech">{() => <Screen title="Tech" />}</WithGame>;
}
