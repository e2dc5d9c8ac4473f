import { mergeTable, type MoveChange, type TableMerge } from '../../domain/frames/mergeTable';
import type { Move } from '../../domain/frames/move';
import { usualJab } from '../../domain/frames/safeLimit';
import { movesByCharacter, type Source } from '../../domain/frames/sheets/sources';
import type { DescribedMove } from '../../domain/moveNeeds';
import { Refusal } from '../../domain/refusal';
import { addCharacters, findCharacter, listCharacters } from '../characters';
import type { Reader } from '../database/reader';
import type { OnProgress } from '../database/rows';
import type { Edit, Transaction } from '../database/transaction';
import { clearReport, saveReport } from './importReport';

export interface TablePlan extends TableMerge {
  character: string;
  /** The character's moves before the import. */
  table: Move[];
  imported: number;
}

/** What an import did, and so what undoing it takes. */
export interface Receipt {
  gameId: string;
  imported: number;
  skipped: number;
  characterIds: string[];
  addedCharacterIds: string[];
  addedMoveIds: string[];
  changed: MoveChange[];
}

/** Works out what importing would do, without doing it. */
export async function planImport(
  db: Reader,
  gameId: string,
  sources: readonly Source[],
): Promise<TablePlan[]> {
  const roster = await listCharacters(db, gameId);
  return Promise.all(
    movesByCharacter(sources, roster).map(async ({ character, moves }) => {
      if (!character) throw new Refusal('frameImport.needsCharacter');
      const characterId = findCharacter(roster, character)?.id;
      const table = characterId ? await db.list('moveRows', { where: { characterId } }) : [];
      return { character, table, imported: moves.length, ...mergeTable(table, moves) };
    }),
  );
}

function editBetween(from: Move, to: Move): Edit<'moveRows'> {
  const changed = Object.entries(to).filter(([name, value]) => from[name as keyof Move] !== value);
  return { id: from.id, changes: Object.fromEntries(changed) };
}

function tableAfter({ table, changed, added }: TablePlan): DescribedMove[] {
  const newer = new Map(changed.map(({ before, after }) => [before, after]));
  return [...table.map((move) => newer.get(move) ?? move), ...added];
}

export async function importMoves(
  tx: Transaction,
  gameId: string,
  sources: readonly Source[],
  onProgress?: OnProgress,
): Promise<Receipt> {
  const game = await tx.get('games', gameId);
  if (!game) throw new Refusal('errors.gone');
  const plans = await planImport(tx, gameId, sources);
  const cast = await addCharacters(
    tx,
    gameId,
    plans.map(({ character }) => character),
  );
  const characterIds = plans.map(
    ({ character }) => findCharacter(cast.roster, character)?.id ?? '',
  );

  const fresh = plans.flatMap(({ added }, at) =>
    added.map((fields) => ({ ...fields, gameId, characterId: characterIds[at] ?? '' })),
  );
  const changed = plans.flatMap((plan) => plan.changed);
  const total = fresh.length + changed.length;
  const added = await tx.createMany('moveRows', fresh, (done) => onProgress?.(done, total));
  await tx.updateMany(
    'moveRows',
    changed.map(({ before, after }) => editBetween(before, after)),
    {
      onProgress: (done) => onProgress?.(fresh.length + done, total),
    },
  );
  await tx.updateMany(
    'moveRows',
    plans.flatMap(({ shifted }) => shifted.map(({ id, order }) => ({ id, changes: { order } }))),
    { housekeeping: true },
  );

  await saveReport(tx, game, sources, usualJab(plans.map(tableAfter), game.notation));
  return {
    gameId,
    imported: plans.reduce((sum, plan) => sum + plan.imported, 0),
    skipped: sources.reduce((sum, source) => sum + source.skipped.length, 0),
    characterIds,
    addedCharacterIds: cast.added.map(({ id }) => id),
    addedMoveIds: added.map(({ id }) => id),
    changed,
  };
}

export async function undoImport(tx: Transaction, receipt: Receipt): Promise<void> {
  await tx.removeMany('characters', receipt.addedCharacterIds);
  await tx.removeMany('moveRows', receipt.addedMoveIds);
  await tx.updateMany(
    'moveRows',
    receipt.changed.map(({ before, after }) => editBetween(after, before)),
  );
  await clearReport(tx, receipt.gameId);
}
