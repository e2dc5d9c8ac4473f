import type { Saved } from './records';
import { fold } from './text';

type Replay = Pick<Saved<'replays'>, 'players' | 'profileIds' | 'opponentCharacterId'>;

/** Who a set brief is about: a player, a character, or a player on a character. */
export interface Opponent {
  player?: { id: string; handle: string };
  characterId?: string;
}

/**
 * What a replay shows of an opponent: `them`, or only their character in `otherHands`.
 * A replay of the character that names no player at all is taken to be them.
 */
export function bearingOf(
  replay: Replay,
  { player, characterId }: Opponent,
): 'them' | 'otherHands' | null {
  const { players, profileIds, opponentCharacterId } = replay;
  if (
    player &&
    (profileIds.includes(player.id) || players.map(fold).includes(fold(player.handle)))
  ) {
    return 'them';
  }
  if (opponentCharacterId !== characterId) return null;
  return player && players.length + profileIds.length > 0 ? 'otherHands' : 'them';
}

/** A profile's notes as habits: one a line, without list bullets. */
export function habitsIn(notes: string): string[] {
  return notes
    .split('\n')
    .map((line) => line.trim().replace(/^([-*](\s+|$)|[•・]\s*)/, ''))
    .filter(Boolean);
}
