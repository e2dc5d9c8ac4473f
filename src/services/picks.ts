import { wordsOf, type Saved } from '../domain/records';
import { fold } from '../domain/text';
import type { Reader } from './database/reader';

export type Pickable = 'techs' | 'drills' | 'quizzes';

/** A record as a form names it: tapped, and so known by id, or only typed. */
export interface Picked {
  id: string | null;
  name: string;
}

export const NOTHING_PICKED: Picked = { id: null, name: '' };

export function pickOf<T extends Pickable>(type: T, record: Saved<T>): Picked {
  return { id: record.id, name: wordsOf(type, record)[0] ?? '' };
}

/** The id of the live record that was tapped, or else of one with the typed name. */
export async function findPicked(
  db: Reader,
  type: Pickable,
  gameId: string,
  { id, name }: Picked,
): Promise<string | null> {
  if (id && (await db.get(type, id))) return id;
  if (!fold(name)) return null;
  const near = await db.list(type, { where: { gameId }, matching: name });
  return near.find((record) => fold(pickOf(type, record).name) === fold(name))?.id ?? null;
}
