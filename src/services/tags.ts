import { distinctNames, fold, splitList } from '../domain/text';
import { sourceOf, type Query } from './database/query';
import type { Reader } from './database/reader';

export type TaggedType = 'matchupNotes' | 'techs';

/** How many of a game's records are read for its usual tags, however many it has. */
const SAMPLE = 300;

/** The tags on the records that a query selects, the most used first. */
export async function tagsOf<T extends TaggedType>(
  db: Reader,
  type: T,
  query: Query<T>,
): Promise<string[]> {
  const { sql, params } = sourceOf(type, query);
  const rows = await db.sql<{ tag: string }>(
    `SELECT listed.value AS tag
     FROM (SELECT fields ${sql} ORDER BY sort_key DESC, created_at DESC LIMIT ?) AS found,
          json_each(found.fields, '$.tags') AS listed
     GROUP BY tag ORDER BY count(*) DESC, tag`,
    [...params, query.limit ?? -1],
  );
  return rows.map((row) => row.tag);
}

export function usualTags(db: Reader, type: TaggedType, gameId: string): Promise<string[]> {
  return tagsOf(db, type, { where: { gameId }, limit: SAMPLE });
}

/** Reads typed tags in the spelling already in use, so that `#Oki` joins `oki`. */
export async function readTags(
  db: Reader,
  type: TaggedType,
  gameId: string,
  typed: string,
): Promise<string[]> {
  const known = await usualTags(db, type, gameId);
  const bare = splitList(typed).map((tag) => tag.replace(/^[#＃]/, ''));
  return distinctNames(bare).map((tag) => known.find((old) => fold(old) === fold(tag)) ?? tag);
}
