export { DeletedScreen } from './DeletedScreen';
