import type { RecordType } from '../../domain/records';
import type { Entry } from '../database/rows';

/** A server timestamp at its full precision. Sync only stores it and compares it for equality. */
export type ServerTime = string;

/** When each collection last changed, and how many batches have landed. */
export type Head = Partial<Record<RecordType, ServerTime>> & { batches: number };

/** A place in a collection, which is read in the order of upload. */
export interface Position {
  syncedAt: ServerTime;
  /** Without one, the end of the batch with that time. */
  id?: string;
}

export interface CloudDocument {
  position: Required<Position>;
  /** Shaped like an entry, but not yet checked. */
  entry: unknown;
}

/** One account's records in the cloud. Each call is one request, and rejects if it gets no answer. */
export interface Remote {
  readHead(): Promise<Head>;
  readPage(type: RecordType, after: Position | undefined, size: number): Promise<CloudDocument[]>;
  /**
   * Writes the entries and the head, all or none. False if the cloud refuses, as it does unless
   * exactly `batchesSeen` have landed before.
   */
  commit(entries: readonly Entry[], batchesSeen: number): Promise<boolean>;
}
