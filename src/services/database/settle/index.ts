import type { Transaction } from '../transaction';
import { followAliases, markNamesakes } from './aliases';
import { recoverOrphans, reviveErased } from './recover';

async function cascadeUnsettled(tx: Transaction): Promise<void> {
  const [row] = await tx.sql<{ ids: string }>('SELECT json_group_array(id) AS ids FROM unsettled');
  await tx.cascade(JSON.parse(row?.ids ?? '[]') as string[]);
}

/**
 * Draws the consequences of merged records for the records around them. It waits until a merge is
 * whole, because children and parents arrive in any order.
 */
export async function settle(tx: Transaction): Promise<void> {
  if ((await tx.sql('SELECT 1 FROM unsettled LIMIT 1')).length === 0) return;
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
