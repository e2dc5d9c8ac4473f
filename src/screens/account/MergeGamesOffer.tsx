export function MergeGamesOffer(): null {
  return null;
}
