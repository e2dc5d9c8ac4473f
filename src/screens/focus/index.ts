export { FocusScreen } from './FocusScreen';
export { FocusSheet } from './FocusSheet';
