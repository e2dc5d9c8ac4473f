import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function FramesScreen(): ReactElement {
  return <WithGame title="Frames">{() => <Screen title="Frames" />}</WithGame>;
}
