export { FocusScreen } from './FocusScreen';
