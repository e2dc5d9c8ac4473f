import type { Move } from '../domain/frames/move';
import { indexMoves, type MoveIndex } from '../domain/liveNotation/moveIndex';
import { castOf, type Cast } from '../domain/liveNotation/subjects';
import { findCharacter, listCharacters } from './characters';
import type { Reader } from './database/reader';

export async function loadCast(db: Reader, gameId: string): Promise<Cast> {
  const [game, roster] = await Promise.all([db.get('games', gameId), listCharacters(db, gameId)]);
  return castOf(roster, findCharacter(roster, game?.mainCharacter ?? null)?.id);
}

/** The move index of each of these characters, by their id. */
export async function loadIndexes(
  db: Reader,
  characterIds: readonly string[],
): Promise<Map<string, MoveIndex<Move>>> {
  const moves = await db.list('moveRows', { where: { characterId: characterIds } });
  return new Map(
    characterIds.map((id) => [id, indexMoves(moves.filter((move) => move.characterId === id))]),
  );
}
