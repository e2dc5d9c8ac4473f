import { t } from 'i18next';
import { v5 as derivedId } from 'uuid';
import * as v from 'valibot';
import { declarationOf, type AnyFields, type RecordType } from '../../../domain/records';
import { around } from '../cascade';
import type { StoredEntry } from '../rows';
import type { Transaction } from '../transaction';
import { housekeep, withFields } from './unsettled';

const LIVE = { deleted: false, deletedWithParent: false };

/** The fields that name a record's game and parents, the game first, with their values. */
function parentsOf(type: RecordType, fields: AnyFields | null): [name: string, id: string][] {
  return ['gameId', ...(declarationOf(type).parents ?? [])].flatMap((name = '') =>
    typeof fields?.[name] === 'string' ? [[name, fields[name]] as [string, string]] : [],
  );
}

/**
 * Puts back what another device erased along with a parent that lives after all, because a later
 * edit or restore beat its deletion. This device may hold the last copy.
 */
export async function reviveErased(tx: Transaction): Promise<void> {
  const rows = await tx.sql<{ id: string; fields: string }>(
    'SELECT id, erased_fields AS fields FROM unsettled WHERE erased_fields IS NOT NULL',
  );
  const stored = await tx.entriesById(rows.map(({ id }) => id));
  const waiting = new Set<StoredEntry>();
  for (const { id, fields } of rows) {
    const entry = stored.get(id);
    if (entry?.deletedWithParent && !entry.fields) {
      waiting.add({ ...entry, ...LIVE, fields: JSON.parse(fields) as AnyFields });
    }
  }

  const parentIds = ({ type, fields }: StoredEntry): string[] =>
    parentsOf(type, fields).map(([, id]) => id);
  while (waiting.size > 0) {
    const parents = await tx.entriesById([...new Set([...waiting].flatMap(parentIds))]);
    const ready = [...waiting].filter((entry) => {
      const ids = parentIds(entry);
      return ids.length > 0 && ids.every((id) => parents.get(id)?.deleted === false);
    });
    if (ready.length === 0) return;
    await housekeep(tx, ready);
    for (const entry of ready) waiting.delete(entry);
  }
}

/** The least that each kind of parent must have. Moves and cards need more, and get no stand-in. */
function standInFields(type: RecordType, id: string, gameId: unknown): AnyFields | null {
  const name =
    type === 'games' ? t('sync.recoveredGame') : t('sync.recovered', { code: id.slice(0, 4) });
  const { success, output } = v.safeParse(declarationOf(type).schema, {
    ...{ gameId, name, title: name, handle: name },
    ...{ source: 'localFile', uri: name, targetReps: 1 },
  });
  return success ? output : null;
}

/** The id of the record that takes an erased parent's place. Every device derives the same one. */
async function standInFor(
  tx: Transaction,
  erased: StoredEntry,
  gameId: unknown,
): Promise<string | null> {
  const id = derivedId(erased.id, derivedId.URL);
  const [existing] = await tx.entries('id = ?', [id]);
  if (existing) return existing.fields ? id : standInFor(tx, existing, gameId);
  const fields = standInFields(erased.type, id, gameId);
  if (fields) await housekeep(tx, [{ ...erased, ...LIVE, id, fields, authored: false }]);
  return fields && id;
}

// A child deleted with its parent is late if whoever erased that parent cannot have known of it,
// or if it was edited after the deletion. Otherwise its own erasure is on its way.
const IS_ORPHAN = `${around('(SELECT id FROM unsettled)')}
  AND fields IS NOT NULL AND (NOT deleted OR deleted_with_parent) AND fields ->> 'sameAs' IS NULL
  AND EXISTS (
    SELECT 1 FROM records AS parent
    WHERE parent.id IN (records.game_id, records.parent_id, records.second_parent_id)
      AND parent.fields IS NULL
      AND (NOT records.deleted OR parent.pending OR records.pending
        OR (NOT parent.deleted_with_parent AND records.updated_at > parent.updated_at)))`;

/** Gives late children of erased parents stand-ins to live under, such as a recovered game. */
export async function recoverOrphans(tx: Transaction): Promise<void> {
  const orphans = await tx.entries(IS_ORPHAN);
  const links = (entry: StoredEntry): [string, string][] => parentsOf(entry.type, entry.fields);
  const parents = await tx.entriesById(orphans.flatMap(links).map(([, id]) => id));
  const standIns = new Map<string, string | null>();
  const recovered: StoredEntry[] = [];

  for (const orphan of orphans) {
    const lost = links(orphan).flatMap(([name, id]) => {
      const parent = parents.get(id);
      return parent && !parent.fields ? [{ name, parent }] : [];
    });
    const changes: AnyFields = {};
    const gameId = (): unknown => changes.gameId ?? orphan.fields?.gameId;
    if (!lost.every(({ parent }) => standInFields(parent.type, parent.id, gameId()))) continue;
    for (const { name, parent } of lost) {
      if (!standIns.has(parent.id)) standIns.set(parent.id, await standInFor(tx, parent, gameId()));
      changes[name] = standIns.get(parent.id);
    }
    recovered.push(withFields(orphan, changes));
  }
  await housekeep(tx, recovered);
}
