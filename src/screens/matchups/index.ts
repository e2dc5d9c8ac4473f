export { MatchupsScreen } from './MatchupsScreen';
