export { StudyScreen } from './StudyScreen';
export { ReplayScreen } from './ReplayScreen';
export { Player } from './player/Player';
