import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
  type Firestore,
  type FirestoreError,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { RecordType } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { recordOf, type Entry } from '../database/rows';
import type { CloudDocument, Position, Remote, ServerTime } from './remote';

const TIMEOUT_MS = 15_000;
const REFUSALS = ['permission-denied', 'invalid-argument'];

const textOf = ({ seconds, nanoseconds }: Timestamp): ServerTime => `${seconds}:${nanoseconds}`;

function timestampOf(time: ServerTime): Timestamp {
  const [seconds = 0, nanoseconds = 0] = time.split(':').map(Number);
  return new Timestamp(seconds, nanoseconds);
}

const valuesOf = ({ syncedAt, id }: Position): unknown[] => [
  timestampOf(syncedAt),
  ...(id ? [id] : []),
];

/** The SDK would wait for ever. A write that is given up on may still land, which the rules make safe. */
function answerTo<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const fail = (cause?: unknown): void =>
      reject(Object.assign(new Refusal('sync.unreachable'), { cause }));
    const timer = setTimeout(fail, TIMEOUT_MS);
    request.then(resolve, fail).finally(() => clearTimeout(timer));
  });
}

function documentOf(type: RecordType, snapshot: QueryDocumentSnapshot): CloudDocument {
  const { id, createdAt, updatedAt, deleted, deletedWithParent, fingerprint, syncedAt, ...rest } =
    snapshot.data();
  const fields = Object.keys(rest).length > 0 ? rest : null;
  return {
    position: { syncedAt: textOf(syncedAt as Timestamp), id: snapshot.id },
    entry: { type, id, createdAt, updatedAt, deleted, deletedWithParent, fingerprint, fields },
  };
}

export function firestoreRemote(firestore: Firestore, uid: string): Remote {
  const user = doc(firestore, 'users', uid);
  const head = doc(user, 'sync', 'head');

  async function write(entries: readonly Entry[], batchesSeen: number): Promise<boolean> {
    try {
      const batch = writeBatch(firestore);
      for (const entry of entries) {
        const { fields, fingerprint } = entry;
        const data = {
          ...recordOf(entry),
          ...(fingerprint && { fingerprint }),
          syncedAt: serverTimestamp(),
        };
        // A merge keeps a newer app's fields. An erased record replaces its document instead.
        batch.set(doc(user, entry.type, entry.id), data, { merge: fields !== null });
      }
      const moved = ['at', ...entries.map(({ type }) => type)];
      const times = Object.fromEntries(moved.map((name) => [name, serverTimestamp()]));
      batch.set(head, { ...times, batches: batchesSeen + 1 }, { merge: true });
      await batch.commit();
      return true;
    } catch (error) {
      if (REFUSALS.includes((error as FirestoreError).code)) return false;
      throw error;
    }
  }

  return {
    async readHead() {
      const { batches = 0, at, ...collections } = (await answerTo(getDoc(head))).data() ?? {};
      const times = Object.entries<Timestamp>(collections).map(([type, time]) => [
        type,
        textOf(time),
      ]);
      return { ...Object.fromEntries(times), batches };
    },
    async readPage(type, after, size) {
      const page = query(
        collection(user, type),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(after ? [startAfter(...valuesOf(after))] : []),
        limit(size),
      );
      return (await answerTo(getDocs(page))).docs.map((snapshot) => documentOf(type, snapshot));
    },
    commit: (entries, batchesSeen) => answerTo(write(entries, batchesSeen)),
  };
}
