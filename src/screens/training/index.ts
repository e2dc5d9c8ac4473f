export { TrainingScreen } from './TrainingScreen';
export { PlanRunScreen } from './runner/PlanRunScreen';
export { QuizRunScreen } from './quizzes/QuizRunScreen';
export { ReviewScreen } from './quizzes/ReviewScreen';
export { DrillSheet } from './drills/DrillSheet';
export { CardSheet } from './quizzes/CardSheet';
