import { declareRecord } from './declare';
import { id, orNull, position, requiredText, text, whole } from './fields';

const frames = orNull(whole(-9999, 9999));
const cell = text(1000);

export const frameRecords = {
  moveRows: declareRecord(
    {
      gameId: id,
      characterId: id,
      order: position,
      input: requiredText(200),
      name: text(200),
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
      notes: text(10_000),
      /** The player's own words. No import touches them. */
      myNotes: text(5000),
    },
    { parents: ['characterId'], text: ['input', 'name', 'myNotes'], sortBy: 'order' },
  ),
};
