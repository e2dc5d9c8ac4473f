export { NotebooksScreen } from './NotebooksScreen';
