import { declarationOf, wordsOf, type RecordType, type Saved } from '../domain/records';
import type { Part } from '../domain/search/excerpt';
import { AMONG } from './database/among';
import type { Reader } from './database/reader';
import { recordOf, type Entry } from './database/rows';

/** A record that a search or a move's page points to. */
export interface Hit {
  id: string;
  type: RecordType;
  record: Saved<RecordType>;
  /** The title of what it belongs to: its opponent, replay, notebook, quiz or character. */
  place: string;
}

/** A hit with the words that matched. */
export interface Quoted extends Hit {
  excerpt: Part[];
}

const parentIdOf = ({ type, fields }: Entry): unknown =>
  fields?.[declarationOf(type).parents?.[0] ?? 'characterId'];

/** Turns each item's entry into a hit, and keeps what else the item says. */
export async function asHits<Item extends { entry: Entry }>(
  db: Reader,
  items: readonly Item[],
): Promise<(Hit & Omit<Item, 'entry'>)[]> {
  if (items.length === 0) return [];
  const parents = await db.entries(`id ${AMONG} AND NOT deleted`, [
    JSON.stringify(items.map(({ entry }) => parentIdOf(entry))),
  ]);
  const titles = new Map<unknown, string | undefined>(
    parents.map(({ id, type, fields }) => [id, wordsOf(type, fields ?? {})[0]]),
  );
  return items.map(({ entry, ...rest }) => ({
    ...rest,
    id: entry.id,
    type: entry.type,
    record: recordOf(entry),
    place: titles.get(parentIdOf(entry)) ?? '',
  }));
}
