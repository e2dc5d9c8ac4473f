export { FrameQuizButton } from './FrameQuizButton';
export { MentionRows } from './MentionRows';
export { MoveScreen } from './MoveScreen';
export { StarredPunishes } from './StarredPunishes';
