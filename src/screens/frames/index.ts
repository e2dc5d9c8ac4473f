export { FramesScreen } from './FramesScreen';
export { FrameImportScreen } from './FrameImportScreen';
