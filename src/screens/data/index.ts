export { DeletedScreen } from './DeletedScreen';
export { ExportBackupButton } from './ExportBackupButton';
