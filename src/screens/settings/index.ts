export { ShortcutsSheet } from '../desktop/ShortcutsSheet';
export { GamesScreen } from '../games/GamesScreen';
export { SettingsScreen } from './SettingsScreen';
