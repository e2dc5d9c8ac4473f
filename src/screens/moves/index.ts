export { MoveScreen } from './MoveScreen';
