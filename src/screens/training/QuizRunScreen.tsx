import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';

export function QuizRunScreen(): ReactElement {
  return <WithGame title="QuizRun">{() => <Screen title="QuizRun" />}</WithGame>;
}
