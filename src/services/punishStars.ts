import type { Move } from '../domain/frames/move';
import { isFastEnough } from '../domain/punishes';
import type { Saved } from '../domain/records';
import type { Reader } from './database/reader';
import type { Topic, Transaction } from './database/transaction';

export type Answer = Move | Saved<'techs'>;

/** A starred answer with the records it joins. */
export interface StarredPunish {
  /** More than one where two devices starred the same answer. */
  starIds: string[];
  myCharacterId: string | null;
  move: Move;
  answer: Answer;
}

export const STAR_TOPICS: readonly Topic[] = ['punishStars', 'moveRows', 'techs'];

export const isMove = (answer: Answer): answer is Move => 'input' in answer;
export const labelOf = (answer: Answer): string => (isMove(answer) ? answer.input : answer.name);

/** False only once the frames rule an answer out. A tech has none to go by. */
export const stillWorks = ({ move, answer }: Pick<StarredPunish, 'move' | 'answer'>): boolean =>
  !isMove(answer) || isFastEnough(answer.startup, move.onBlock) !== false;

/** Whether a star applies when playing this character. Without one, all do. */
export const servesCharacter = ({ myCharacterId }: StarredPunish, id?: string | null): boolean =>
  !id || !myCharacterId || myCharacterId === id;

/** The stars on a move, an opponent or a game, from the least punishable move to the most. */
export async function listStarredPunishes(
  db: Reader,
  where: { moveId: string } | { gameId: string; opponentCharacterId?: string },
): Promise<StarredPunish[]> {
  const stars = await db.list('punishStars', { where });
  if (stars.length === 0) return [];
  const id = stars.flatMap(({ moveId, answerId }) => [moveId, answerId]);
  const [moves, techs] = await Promise.all([
    db.list('moveRows', { where: { id } }),
    db.list('techs', { where: { id } }),
  ]);
  const records = new Map([...moves, ...techs].map((record) => [record.id, record]));

  const punishes = new Map<string, StarredPunish>();
  for (const { id: starId, moveId, answerId, myCharacterId } of stars) {
    const move = records.get(moveId);
    const answer = records.get(answerId);
    // Sync can bring a star before its move.
    if (!move || !isMove(move) || !answer) continue;
    const key = `${moveId} ${answerId} ${myCharacterId}`;
    const starIds = [...(punishes.get(key)?.starIds ?? []), starId];
    punishes.set(key, { starIds, myCharacterId, move, answer });
  }
  return [...punishes.values()].sort(
    (a, b) => (b.move.onBlock ?? 0) - (a.move.onBlock ?? 0) || a.move.order - b.move.order,
  );
}

export async function addStar(
  tx: Transaction,
  move: Move,
  answer: Answer,
  myCharacterId: string,
): Promise<void> {
  await tx.create('punishStars', {
    gameId: move.gameId,
    opponentCharacterId: move.characterId,
    myCharacterId,
    moveId: move.id,
    answerType: isMove(answer) ? 'move' : 'tech',
    answerId: answer.id,
  });
}
