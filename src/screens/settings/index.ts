export { GamesScreen } from '../games/GamesScreen';
export { SettingsScreen } from './SettingsScreen';
