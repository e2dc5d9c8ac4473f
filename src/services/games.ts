import type { Fields, Saved } from '../domain/records';
import { InvalidFields } from '../domain/refusal';
import { fold } from '../domain/text';
import { characterNamed } from './characters';
import type { Transaction } from './database/transaction';

export type Game = Saved<'games'>;

type GameInput = Partial<Fields<'games'>> & { name: string; mainCharacter: string };

/** Adds a game or, given one, edits it. A newly named main joins the roster. */
export async function saveGame(
  tx: Transaction,
  game: Game | undefined,
  input: GameInput,
): Promise<Game> {
  const name = fold(input.name);
  const isNewName = !game || fold(game.name) !== name;
  if (isNewName && (await tx.list('games')).some((other) => fold(other.name) === name)) {
    throw new InvalidFields({ name: { key: 'games.nameTaken' } });
  }
  const saved = await tx.save('games', game?.id, {
    ...input,
    mainCharacter: input.mainCharacter.trim() || null,
    sortIndex: game ? undefined : await tx.nextPosition('games'),
  });
  if (saved.mainCharacter !== game?.mainCharacter) {
    await characterNamed(tx, saved.id, input.mainCharacter);
  }
  return saved;
}
