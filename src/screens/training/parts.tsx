import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import type { Saved } from '../../domain/records';
import { DrillRow } from './drills/DrillRow';
import { DrillScreen } from './drills/DrillScreen';
import { DrillSheet } from './drills/DrillSheet';
import { PlanRow } from './plans/PlanRow';
import { PlanScreen } from './plans/PlanScreen';
import { PlanSheet } from './plans/PlanSheet';
import { QuizRow } from './quizzes/QuizRow';
import { QuizScreen } from './quizzes/QuizScreen';
import { QuizSheet } from './quizzes/QuizSheet';

export const PART_NAMES = ['drills', 'plans', 'quizzes'] as const;
export type PartName = (typeof PART_NAMES)[number];

interface Part<Name extends PartName> {
  icon: IconName;
  row: (record: Saved<Name>) => ReactElement;
  detail: (record: Saved<Name>) => ReactElement;
  AddSheet: (props: { gameId: string; onClose: () => void }) => ReactElement;
}

/** What each of Training's three parts puts in the list, the detail pane and the add form. */
export const PARTS: { [Name in PartName]: Part<Name> } = {
  drills: {
    icon: 'barbell-outline',
    row: (drill) => <DrillRow drill={drill} />,
    detail: (drill) => <DrillScreen drill={drill} />,
    AddSheet: DrillSheet,
  },
  plans: {
    icon: 'stopwatch-outline',
    row: (plan) => <PlanRow plan={plan} />,
    detail: (plan) => <PlanScreen plan={plan} />,
    AddSheet: PlanSheet,
  },
  quizzes: {
    icon: 'albums-outline',
    row: (quiz) => <QuizRow quiz={quiz} />,
    detail: (quiz) => <QuizScreen quiz={quiz} />,
    AddSheet: QuizSheet,
  },
};
