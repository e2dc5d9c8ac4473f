import { declareRecord } from './declare';
import { id, orNull, position, requiredText, text, whole } from './fields';

export const MOVE_LIMITS = { frames: 9999, label: 200, cell: 1000, notes: 10_000, myNotes: 5000 };

const frames = orNull(whole(-MOVE_LIMITS.frames, MOVE_LIMITS.frames));
const cell = text(MOVE_LIMITS.cell);

export const frameRecords = {
  moveRows: declareRecord(
    {
      gameId: id,
      characterId: id,
      order: position,
      input: requiredText(MOVE_LIMITS.label),
      name: text(MOVE_LIMITS.label),
      startup: frames,
      onBlock: frames,
      onHit: frames,
      /** The three frame cells as they were written. */
      startupText: cell,
      onBlockText: cell,
      onHitText: cell,
      damage: cell,
      hitLevel: cell,
      /** Notes from an imported file. The next import replaces them. */
      notes: text(MOVE_LIMITS.notes),
      /** The player's own words. No import touches them. */
      myNotes: text(MOVE_LIMITS.myNotes),
      /** Set on the tombstone of a move that two devices both had: the copy that was kept. */
      sameAs: orNull(id),
    },
    { parents: ['characterId'], text: ['input', 'name', 'myNotes'], sortBy: 'order' },
  ),
};
