import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function NotebooksScreen(): ReactElement {
  return <WithGame title="Notebooks">{() => <Screen title="Notebooks" />}</WithGame>;
}
