import { AMONG } from './among';
import { hasUnseenWords } from './fingerprint';
import { keepLostTexts, losesText } from './lostTexts';
import type { Reader } from './reader';
import type { Entry, OnProgress, StoredEntry } from './rows';
import { settle } from './settle';
import { isUnsettled, markUnsettled, type Unsettled } from './settle/unsettled';
import type { Transaction } from './transaction';

export { readEntry } from './readEntry';

export interface MergeCounts {
  /** Live records that this device lacked. */
  added: number;
  /** Records replaced by a later live version. */
  updated: number;
  /** Live records replaced by a later tombstone. */
  removed: number;
  /** Records that arrive live but were deleted here afterwards. */
  deletedSince: number;
}

type Source = 'cloud' | 'backup';

interface Pair {
  theirs: Entry;
  ours: StoredEntry | undefined;
}

const ENTRIES_PER_STEP = 2000;

/** The one merge rule. The cloud wins ties, so devices agree; a backup does not, so it can repeat. */
function wins(source: Source, { theirs, ours }: Pair): boolean {
  if (!ours) return true;
  if (ours.type !== theirs.type) return false;
  return theirs.updatedAt === ours.updatedAt
    ? source === 'cloud'
    : theirs.updatedAt > ours.updatedAt;
}

/** What restoring a backup's entry does, as the player sees it. */
function effectOf(pair: Pair): keyof MergeCounts | null {
  const { theirs, ours } = pair;
  if (!wins('backup', pair)) {
    const deleted = ours?.type === theirs.type && ours.deleted && !ours.fields?.sameAs;
    return deleted && !theirs.deleted ? 'deletedSince' : null;
  }
  if (theirs.deleted) return ours && !ours.deleted ? 'removed' : null;
  return ours ? 'updated' : 'added';
}

/** Hands over entries beside this device's versions, a step at a time to bound the memory used. */
async function inPairs(
  db: Reader,
  entries: readonly Entry[],
  step: (pairs: Pair[]) => Promise<void> | void,
  onProgress?: OnProgress,
): Promise<void> {
  const latest = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.updatedAt > (latest.get(entry.id)?.updatedAt ?? -1)) latest.set(entry.id, entry);
  }
  const distinct = [...latest.values()];
  for (let from = 0; from < distinct.length; from += ENTRIES_PER_STEP) {
    const some = distinct.slice(from, from + ENTRIES_PER_STEP);
    const stored = await db.entriesById(some.map(({ id }) => id));
    await step(some.map((theirs) => ({ theirs, ours: stored.get(theirs.id) })));
    onProgress?.(from + some.length, distinct.length);
  }
}

async function takeWinners(tx: Transaction, source: Source, pairs: Pair[]): Promise<void> {
  const written: StoredEntry[] = [];
  const lost: StoredEntry[] = [];
  const unsettled: Unsettled[] = [];
  for (const { theirs, ours } of pairs.filter((pair) => wins(source, pair))) {
    const loses = !!ours && losesText(ours, theirs);
    if (loses) lost.push(ours);
    written.push({ ...theirs, pending: source === 'backup', authored: !!ours?.authored && !loses });
    const erasedWithParent = theirs.deletedWithParent && !theirs.fields;
    unsettled.push({ id: theirs.id, erasedFields: erasedWithParent ? ours?.fields : null });
  }
  await keepLostTexts(tx, lost);
  await tx.put(written);
  await markUnsettled(tx, unsettled);
}

/** Whether this device is about to erase, from the cloud, a version that it never saw. */
function isErasedUnseen(pair: Pair): boolean {
  const { theirs, ours } = pair;
  if (!ours?.pending || ours.fields || wins('cloud', pair)) return false;
  return hasUnseenWords(theirs, ours);
}

/** Merges one page from the cloud. Call `finishMerge` once the whole download is in. */
export function mergeDownload(tx: Transaction, entries: readonly Entry[]): Promise<void> {
  return inPairs(tx, entries, async (pairs) => {
    await keepLostTexts(
      tx,
      pairs.filter(isErasedUnseen).map(({ theirs }) => theirs),
    );
    await takeWinners(tx, 'cloud', pairs);
  });
}

/**
 * Settles a whole merge. Words not yet uploaded are kept if that deletes them with a parent, since
 * whoever deleted it never saw them, and it may be erased at any moment.
 */
export async function finishMerge(tx: Transaction): Promise<void> {
  if (!(await isUnsettled(tx))) return;
  const [unsent] = await tx.sql<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM records INDEXED BY records_pending
     WHERE pending = 1 AND authored AND NOT deleted AND search IS NOT NULL`,
  );
  await settle(tx);
  const swept = await tx.entries(`id ${AMONG} AND deleted_with_parent`, [unsent?.ids ?? '[]']);
  await keepLostTexts(tx, swept);
}

/** What `mergeBackup` would do. It writes nothing. */
export async function previewBackup(
  db: Reader,
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<MergeCounts> {
  const counts: MergeCounts = { added: 0, updated: 0, removed: 0, deletedSince: 0 };
  const count = (pairs: Pair[]): void => {
    for (const effect of pairs.map(effectOf)) if (effect) counts[effect] += 1;
  };
  await inPairs(db, entries, count, onProgress);
  return counts;
}

interface BackupOptions {
  /** Also brings back, as new edits, the records that were deleted since the backup. */
  bringBackDeleted?: boolean;
  onProgress?: OnProgress;
}

/** Merges a backup's entries, which `readEntry` has checked. What it changes becomes pending. */
export async function mergeBackup(
  tx: Transaction,
  entries: readonly Entry[],
  { bringBackDeleted, onProgress }: BackupOptions = {},
): Promise<void> {
  const now = tx.stamps.now();
  const broughtBack = (pair: Pair): Pair => {
    const { theirs, ours } = pair;
    if (!bringBackDeleted || !ours || effectOf(pair) !== 'deletedSince') return pair;
    const updatedAt = Math.max(now, ours.updatedAt + 1);
    return { ours, theirs: { ...theirs, updatedAt, fields: ours.fields ?? theirs.fields } };
  };
  const step = (pairs: Pair[]): Promise<void> => takeWinners(tx, 'backup', pairs.map(broughtBack));
  const downloadIsHalfIn = await isUnsettled(tx);
  await inPairs(tx, entries, step, onProgress);
  // Settling now would act on half of that download. Its end settles both.
  if (!downloadIsHalfIn) await finishMerge(tx);
}
