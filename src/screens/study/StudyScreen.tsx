import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function StudyScreen(): ReactElement {
  return <WithGame title="Study">{() => <Screen title="Study" />}</WithGame>;
}
