import type { Saved } from './records';
import { fold } from './text';

type Game = Saved<'games'>;

const byAge = (a: Game, b: Game): number => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** The games with this name, oldest first, which is the same order on every device. */
export function gamesNamed(games: readonly Game[], name: string): Game[] {
  return games.filter((game) => fold(game.name) === fold(name)).sort(byAge);
}

/** The oldest game of each name that occurs more than once. */
export function repeatedGames(games: readonly Game[]): Game[] {
  return games.filter((game) => {
    const [oldest, another] = gamesNamed(games, game.name);
    return oldest === game && another;
  });
}
