import { differences, type MoveChange } from '../../domain/frames/mergeTable';
import type { Move } from '../../domain/frames/move';
import { harmTo, weightOf, type Harm, type PunishFrames } from '../../domain/frames/patchEffects';
import type { Source } from '../../domain/frames/sheets/sources';
import { listCharacters } from '../characters';
import type { Reader } from '../database/reader';
import type { Game } from '../games';
import { findMentions, type Mention } from '../mentions';
import { isMove, labelOf, listStarredPunishes } from '../punishStars';
import { planImport, type TablePlan } from './importMoves';

export interface HarmedPunish extends PunishFrames {
  id: string;
  character: string;
  input: string;
  answer: string;
  harm: Harm;
}

export type PatchChange = MoveChange & { id: string; character: string };

export interface Patch {
  /** The weightiest first. */
  changes: PatchChange[];
  added: number;
  same: number;
  absent: number;
  punishes: HarmedPunish[];
  mentions: Mention[];
}

async function harmedPunishes(
  db: Reader,
  game: Game,
  changes: readonly PatchChange[],
): Promise<HarmedPunish[]> {
  const newer = new Map(changes.map(({ id, after }) => [id, after]));
  const [roster, punishes] = await Promise.all([
    listCharacters(db, game.id),
    listStarredPunishes(db, { gameId: game.id }),
  ]);
  return punishes.flatMap(({ starIds, move, answer }) => {
    const framesIn = (version: (of: Move) => Move): PunishFrames => ({
      onBlock: version(move).onBlock,
      startup: isMove(answer) ? version(answer).startup : null,
    });
    const after = framesIn((of) => newer.get(of.id) ?? of);
    const harm = harmTo(
      framesIn((of) => of),
      after,
      game.safeLimit,
    );
    if (!harm) return [];
    const character = roster.find(({ id }) => id === move.characterId)?.name ?? '';
    return {
      ...after,
      id: starIds.join(),
      character,
      input: move.input,
      answer: labelOf(answer),
      harm,
    };
  });
}

/** A note can go stale with a move's figures, but not with the sheet's wording. */
const changesPlay = (change: MoveChange): boolean =>
  differences(change).some(({ column }) => !['input', 'name', 'notes', 'myNotes'].includes(column));

/** What an import would change in moves that the player already has. Null if it changes none. */
export async function previewPatch(
  db: Reader,
  game: Game,
  sources: readonly Source[],
): Promise<Patch | null> {
  const plans = await planImport(db, game.id, sources);
  const changes = plans
    .flatMap(({ character, changed }) =>
      changed.map((change) => ({ ...change, id: change.before.id, character })),
    )
    .sort((a, b) => weightOf(b, game.safeLimit) - weightOf(a, game.safeLimit));
  if (changes.length === 0) return null;
  const total = (count: (plan: TablePlan) => number): number =>
    plans.reduce((sum, plan) => sum + count(plan), 0);
  return {
    changes,
    added: total((plan) => plan.added.length),
    same: total((plan) => plan.imported - plan.added.length - plan.changed.length),
    absent: total((plan) => plan.absent),
    punishes: await harmedPunishes(db, game, changes),
    mentions: await findMentions(
      db,
      changes.filter(changesPlay).map(({ before }) => before),
    ),
  };
}
