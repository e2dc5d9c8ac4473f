// The brief shares the scoreboard and the set form, so it comes in the same download.
export { BriefScreen } from '../brief/BriefScreen';
export { PlayersScreen } from './PlayersScreen';
