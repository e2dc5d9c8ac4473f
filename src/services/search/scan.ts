import type { RecordType } from '../../domain/records';
import type { Clause } from '../database/query';
import type { Reader } from '../database/reader';
import type { Entry } from '../database/rows';

interface Wanted {
  types: readonly RecordType[];
  /** What a record's words must hold, and how many such records to keep of each type. */
  words: Clause;
  most: number;
  /** Moves to keep whatever their number. */
  input: Clause;
}

const LIVE = 'SELECT rowid FROM records INDEXED BY records_by_type WHERE deleted = 0';
/** A character has a parent only once a namesake stands for it. */
const NOT_HIDDEN = `(type != 'characters' OR parent_id IS NULL)`;

/**
 * The matching records, newest first. Each type is read from its last written record backwards and
 * only until it has enough, since sorting or counting every match of a common word is slow.
 */
export function scan(db: Reader, { types, words, most, input }: Wanted): Promise<Entry[]> {
  return db.entries(
    `rowid IN (
       SELECT found.rowid FROM json_each(?) AS wanted CROSS JOIN records AS found
       WHERE found.rowid IN (
         ${LIVE} AND type = wanted.value AND ${words.sql} AND ${NOT_HIDDEN}
         ORDER BY rowid DESC LIMIT ?)
       UNION ALL ${LIVE} AND type = 'moveRows' AND ${input.sql})
     ORDER BY updated_at DESC, rowid DESC`,
    [JSON.stringify(types), ...words.params, most, ...input.params],
  );
}
