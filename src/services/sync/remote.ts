import type { RecordType } from '../../domain/records';
import type { Entry } from '../database/rows';

/** A server timestamp at its full precision. Sync only stores it and compares it for equality. */
export type ServerTime = string;

/** When each collection last changed, and `at` for the last batch of all. */
export type Head = Partial<Record<RecordType | 'at', ServerTime>>;

/** A place in a collection, which is read in the order of upload. */
export interface Position {
  syncedAt: ServerTime;
  id: string;
}

export interface CloudDocument {
  position: Position;
  /** Shaped like an entry, but not yet checked. */
  entry: unknown;
}

/** One account's records in the cloud. Each call is one request, and rejects if it gets no answer. */
export interface Remote {
  readHead(): Promise<Head>;
  readPage(type: RecordType, after: Position | undefined, size: number): Promise<CloudDocument[]>;
  /** Writes the entries and the head, all or none. False if the cloud refuses. */
  commit(entries: readonly Entry[]): Promise<boolean>;
}
