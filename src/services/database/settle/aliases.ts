import { AMONG } from '../among';
import type { StoredEntry } from '../rows';
import type { Transaction } from '../transaction';
import { dropRepeatedStars, joinMoves } from './moves';
import { housekeep, withFields } from './unsettled';

// An alias is a record whose `sameAs` names the one that now stands for it: a namesake character,
// one of its moves, or a merged game. It stays so that references which arrive late find their way.
const IS_ALIAS = `fields ->> 'sameAs' IS NOT NULL`;

/** Makes each character an alias of the oldest with its name in its game. Says if there were any. */
export async function markNamesakes(tx: Transaction): Promise<boolean> {
  const pairs = await tx.sql<{ id: string; oldest: string }>(
    `SELECT * FROM (
       SELECT id, first_value(id) OVER (PARTITION BY game_id, sort_key ORDER BY created_at, id) AS oldest
       FROM records WHERE type = 'characters' AND deleted = 0 AND NOT ${IS_ALIAS})
     WHERE id != oldest`,
  );
  const oldestOf = new Map(pairs.map(({ id, oldest }) => [id, oldest]));
  const namesakes = [...(await tx.entriesById([...oldestOf.keys()])).values()];
  await housekeep(
    tx,
    namesakes.map((entry) => withFields(entry, { sameAs: oldestOf.get(entry.id) })),
  );
  return namesakes.length > 0;
}

/** Each alias with the record at the end of its chain. */
async function readAliases(tx: Transaction): Promise<Map<unknown, string>> {
  const rows = await tx.sql<{ id: string; sameAs: string }>(
    `SELECT id, fields ->> 'sameAs' AS sameAs FROM records
     WHERE (type IN ('games', 'characters') OR (type = 'moveRows' AND deleted = 1)) AND ${IS_ALIAS}`,
  );
  const next = new Map(rows.map(({ id, sameAs }) => [id, sameAs]));
  const ends = new Map<unknown, string>();
  for (const { id } of rows) {
    const seen = new Set<string>();
    let end = id;
    while (!seen.has(end)) {
      seen.add(end);
      end = ends.get(end) ?? next.get(end) ?? end;
    }
    if (!next.has(end)) ends.set(id, end);
  }
  return ends;
}

/** Records that name an alias: among those just merged, and in the game of any new alias. */
function referrers(tx: Transaction, aliases: readonly unknown[]): Promise<StoredEntry[]> {
  return tx.entries(
    `(id IN (SELECT id FROM unsettled) OR game_id IN (
        SELECT coalesce(game_id, id) FROM records
        WHERE id IN (SELECT id FROM unsettled) AND ${IS_ALIAS}))
     AND (type = 'characters' OR NOT ${IS_ALIAS})
     AND EXISTS (
       SELECT 1 FROM json_each(records.fields) AS field
       WHERE field.key GLOB '*Id' AND field.value ${AMONG})`,
    [JSON.stringify(aliases)],
  );
}

/** Points every reference to an alias at the record that stands for it. */
export async function followAliases(tx: Transaction): Promise<void> {
  const known = await readAliases(tx);
  if (known.size === 0) return;
  const withMoves = await tx.sql<{ id: string }>(
    `SELECT id FROM records AS namesake WHERE type = 'characters' AND ${IS_ALIAS} AND EXISTS (
       SELECT 1 FROM records WHERE parent_id = namesake.id AND type = 'moveRows' AND deleted = 0)
     ORDER BY created_at, id`,
  );
  for (const { id } of withMoves) {
    const target = known.get(id);
    if (target) await joinMoves(tx, id, target);
  }

  const aliases = withMoves.length > 0 ? await readAliases(tx) : known;
  const repointed = (await referrers(tx, [...aliases.keys()])).map((entry) => {
    const changes = Object.entries(entry.fields ?? {})
      .filter(([name, value]) => name.endsWith('Id') && aliases.has(value))
      .map(([name, value]) => [name, aliases.get(value)]);
    return withFields(entry, Object.fromEntries(changes));
  });
  await housekeep(tx, repointed);
  if (repointed.some(({ type }) => type === 'punishStars')) await dropRepeatedStars(tx);
}
