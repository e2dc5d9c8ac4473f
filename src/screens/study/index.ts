export { StudyScreen } from './StudyScreen';
export { ReplayScreen } from './ReplayScreen';
