export { TrainingScreen } from './TrainingScreen';
export { PlanRunScreen } from './PlanRunScreen';
export { QuizRunScreen } from './QuizRunScreen';
export { ReviewScreen } from './ReviewScreen';
export { DrillSheet } from './drills/DrillSheet';
export { CardSheet } from './quizzes/CardSheet';
