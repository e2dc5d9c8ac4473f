import * as v from 'valibot';

type Schema<Entries extends v.ObjectEntries> = v.ObjectSchema<Entries, undefined>;
type Name<Entries> = keyof Entries & string;

interface Traits<Entries extends v.ObjectEntries> {
  /** Fields that name the records this one is deleted and restored with, besides its game. */
  parents?: readonly [Name<Entries>, Name<Entries>?];
  /** Fields holding words: they are searched, and kept when a conflict replaces them. */
  text?: readonly Name<Entries>[];
  /** The field that lists are ordered by. Without one they run oldest first. */
  sortBy?: Name<Entries>;
  /** A field holding a name that queries match whatever its case, accents or width. */
  filedUnder?: Name<Entries>;
}

export interface Declaration<
  Entries extends v.ObjectEntries = v.ObjectEntries,
> extends Traits<Entries> {
  schema: Schema<Entries>;
}

/** Declares a record type. Its TypeScript type, limits, storage, sync and backup follow from this. */
export function declareRecord<Entries extends v.ObjectEntries>(
  fields: Entries,
  traits: Traits<Entries> = {},
): Declaration<Entries> {
  return { schema: v.object(fields), ...traits };
}
