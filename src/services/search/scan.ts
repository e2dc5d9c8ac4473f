import type { RecordType } from '../../domain/records';
import { AMONG } from '../database/among';
import type { Clause } from '../database/query';
import type { Reader } from '../database/reader';
import type { Entry } from '../database/rows';

const BATCH = 60;

export interface Wanted {
  types: readonly RecordType[];
  /** What a record's words must hold, and how many such records to keep of each type. */
  words: Clause;
  most: number;
  /** Moves to keep whatever their number. */
  input: Clause;
}

interface Found {
  at: number;
  id: string;
  type: RecordType;
  exact: number;
}

/**
 * The matching records, newest first, from one pass over the table.
 *
 * Sorting or counting every match of a common word would cost several passes' time. So the pass
 * goes in batches, and each resumes where the last stopped, without the types that have enough.
 */
export async function scan(db: Reader, { types, words, most, input }: Wanted): Promise<Entry[]> {
  const ids: string[] = [];
  const room = new Map(types.map((type) => [type, most]));
  const exact = `(type = 'moveRows' AND ${input.sql})`;
  for (let before = Number.MAX_SAFE_INTEGER; ;) {
    const open = types.filter((type) => room.get(type)).map((type) => `'${type}'`);
    const isOpen = `type IN (${open.join()})`;
    // The test that rules out more rows goes first.
    const wanted =
      open.length < types.length || types.length === 1
        ? `${isOpen} AND ${words.sql}`
        : `${words.sql} AND ${isOpen}`;
    const rows = await db.sql<Found>(
      `SELECT rowid AS at, id, type, ${exact} AS exact FROM records NOT INDEXED
       WHERE rowid < ? AND (${wanted} OR ${exact}) AND NOT deleted
       ORDER BY rowid DESC LIMIT ${BATCH}`,
      [...input.params, before, ...words.params, ...input.params],
    );
    for (const row of rows) {
      const left = room.get(row.type) ?? 0;
      if (row.exact || left > 0) ids.push(row.id);
      if (!row.exact && left > 0) room.set(row.type, left - 1);
      before = row.at;
    }
    if (rows.length < BATCH) break;
  }
  return db.entries(`id ${AMONG} ORDER BY updated_at DESC, rowid DESC`, [JSON.stringify(ids)]);
}
