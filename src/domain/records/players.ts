import { declareRecord } from './declare';
import { day, flag, id, listOf, orNull, requiredText, text, whole, withDefault } from './fields';
import { characterName } from './games';

const startingTotal = withDefault(whole(0, 1_000_000), 0);
const score = whole(0, 999);

export const playerRecords = {
  rankEntries: declareRecord(
    {
      gameId: id,
      date: day,
      rankLabel: requiredText(40),
      points: orNull(whole(-1_000_000_000, 1_000_000_000)),
      character: orNull(characterName),
      note: text(2000),
    },
    { text: ['rankLabel', 'note'], sortBy: 'date', filedUnder: 'character' },
  ),
  playerProfiles: declareRecord(
    {
      gameId: orNull(id),
      handle: requiredText(40),
      mains: listOf(characterName, 20),
      notes: text(5000),
      isRival: flag,
      /** The record before the first logged result. The total shown adds the results to it. */
      wins: startingTotal,
      losses: startingTotal,
    },
    { text: ['handle', 'mains', 'notes'], sortBy: 'handle' },
  ),
  rivalSets: declareRecord(
    {
      profileId: id,
      date: day,
      myScore: score,
      theirScore: score,
      /** A tap on +W or +L: a result without a real score. */
      quick: flag,
    },
    { parents: ['profileId'], sortBy: 'date' },
  ),
};
