import { useCharacters } from '../../context/games';
import { usePaged, type Paged } from '../../context/usePaged';
import { findCharacter, type Character } from '../../services/characters';
import { listPlayers, type ListedPlayer, type Profile } from '../../services/players';

export function usePlayers(
  gameId: string,
  matching: string,
  firstPage?: number,
): Paged<ListedPlayer> {
  return usePaged(
    ['players', gameId, matching],
    ['playerProfiles', 'rivalSets'],
    (db, limit) => listPlayers(db, gameId, matching, limit),
    firstPage,
  );
}

/** Those of a player's mains that are on this game's roster. */
export function useMains(gameId: string, player: Profile | undefined): Character[] {
  const roster = useCharacters(gameId) ?? [];
  return (player?.mains ?? []).flatMap((name) => findCharacter(roster, name) ?? []);
}
