import type { AccountUser } from '../account/cloud';
import type { Transaction } from '../database/transaction';
import { QUEUED } from './pending';
import { changeSyncState, NEVER_SYNCED, readSyncState } from './state';

const queueEverything = (tx: Transaction): Promise<unknown> =>
  tx.sql(`UPDATE records SET pending = ${QUEUED} WHERE pending != ${QUEUED}`);

/** Ties the workspace to an account. Everything is then downloaded and uploaded afresh. */
export async function mergeInto(tx: Transaction, { uid, email }: AccountUser): Promise<void> {
  await queueEverything(tx);
  await changeSyncState(tx, { ...NEVER_SYNCED, owner: { uid, email } });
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
