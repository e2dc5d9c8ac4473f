import type { Transaction } from '../transaction';
import { followAliases, markNamesakes } from './aliases';
import { recoverOrphans, reviveErased } from './recover';
import { isUnsettled, markUnsettled } from './unsettled';

async function cascadeUnsettled(tx: Transaction): Promise<void> {
  const [row] = await tx.sql<{ ids: string }>('SELECT json_group_array(id) AS ids FROM unsettled');
  await tx.cascade(JSON.parse(row?.ids ?? '[]') as string[]);
}

/**
 * Draws the consequences of merged records for the records around them. It waits until a merge is
 * whole, because children and parents arrive in any order.
 */
export async function settle(tx: Transaction): Promise<void> {
  if (!(await isUnsettled(tx))) return;
  await reviveErased(tx);
  await followAliases(tx);
  await recoverOrphans(tx);
  await cascadeUnsettled(tx);
  if (await markNamesakes(tx)) {
    await followAliases(tx);
    await cascadeUnsettled(tx);
  }
  await tx.sql('DELETE FROM unsettled');
}

/**
 * Changes records on this device, then settles them. Within another such change, or while a
 * download is half in, they wait for its end.
 */
export async function settleAfter(
  tx: Transaction,
  ids: readonly string[],
  change?: () => Promise<void>,
): Promise<void> {
  const mustWait = await isUnsettled(tx);
  await markUnsettled(
    tx,
    ids.map((id) => ({ id })),
  );
  await change?.();
  if (!mustWait) await settle(tx);
}
