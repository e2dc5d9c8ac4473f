export { FramesScreen } from './FramesScreen';
export { FrameImportScreen } from './FrameImportScreen';
export { MoveSheet } from './MoveSheet';
