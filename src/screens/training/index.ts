export { TrainingScreen } from './TrainingScreen';
export { PlanRunScreen } from './PlanRunScreen';
export { QuizRunScreen } from './QuizRunScreen';
export { ReviewScreen } from './ReviewScreen';
