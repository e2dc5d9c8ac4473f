import { findCharacter, listCharacters, type Character } from '../services/characters';
import type { Game } from '../services/games';
import { useList, useLive } from './live';
import { usePreferences } from './preferences';

export const useGames = (): Game[] | undefined => useList('games');

/** The game with this id or, failing that, the first. */
export const activeAmong = (games: readonly Game[], id: string | null): Game | null =>
  games.find((game) => game.id === id) ?? games[0] ?? null;

/** The game the player is working in: undefined while loading, null if there are none. */
export function useActiveGame(): Game | null | undefined {
  const games = useGames();
  const id = usePreferences((preferences) => preferences.activeGameId);
  return games && activeAmong(games, id);
}

export function setActiveGame(activeGameId: string): void {
  usePreferences.setState({ activeGameId });
}

export function useCharacters(gameId: string): Character[] | undefined {
  return useLive(['roster', gameId], ['characters'], (db) => listCharacters(db, gameId));
}

/** The character that a game names as the player's main, if it is on the roster. */
export function useMainCharacter(game: Game): Character | undefined {
  return findCharacter(useCharacters(game.id) ?? [], game.mainCharacter);
}
