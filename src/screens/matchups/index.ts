export { MatchupsScreen } from './MatchupsScreen';
export { MatchupNoteSheet } from './MatchupNoteSheet';
