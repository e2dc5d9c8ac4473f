import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function FrameImportScreen(): ReactElement {
  return <WithGame title="FrameImport">{() => <Screen title="FrameImport" />}</WithGame>;
}
