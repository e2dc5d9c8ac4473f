import { RECORD_TYPES } from '../../domain/records';
import type { AccountUser } from '../account/cloud';
import { eraseLostTextsBefore } from '../database/lostTexts';
import type { Transaction } from '../database/transaction';
import { QUEUED } from './pending';
import { changeSyncState, readSyncState } from './state';

const queueEverything = (tx: Transaction): Promise<unknown> =>
  tx.sql(`UPDATE records SET pending = ${QUEUED} WHERE pending != ${QUEUED}`);

/** Ties the workspace to an account. Everything is then downloaded and uploaded afresh. */
export async function mergeInto(tx: Transaction, { uid, email }: AccountUser): Promise<void> {
  await queueEverything(tx);
  await changeSyncState(tx, { owner: { uid, email }, cursors: {}, lastSyncAt: null });
}

/** False if the workspace holds another account's records, in which case the player must choose. */
export async function claimWorkspace(tx: Transaction, user: AccountUser): Promise<boolean> {
  const { owner } = await readSyncState(tx);
  if (owner?.uid === user.uid && !owner.deleted) return true;
  const isOthers = owner && owner.uid !== user.uid;
  if (isOthers && (await tx.sql('SELECT 1 FROM records LIMIT 1')).length > 0) return false;
  await mergeInto(tx, user);
  return true;
}

/** Notes that the owner's cloud copy is gone, so that nothing is taken to be uploaded any more. */
export async function noteAccountDeleted(tx: Transaction): Promise<void> {
  const { owner } = await readSyncState(tx);
  await queueEverything(tx);
  await changeSyncState(tx, { owner: owner && { ...owner, email: null, deleted: true } });
}

/** Removes every record, draft and cursor. It leaves no tombstones, so no cloud copy is touched. */
export async function eraseDevice(tx: Transaction): Promise<void> {
  await tx.sql('DELETE FROM records');
  await tx.sql('DELETE FROM unsettled');
  await eraseLostTextsBefore(tx, Number.MAX_SAFE_INTEGER);
  const values = await tx.sql<{ key: string }>('DELETE FROM local_values RETURNING key');
  for (const { key } of values) tx.changed.add(`local:${key}`);
  for (const type of RECORD_TYPES) tx.changed.add(type);
}
