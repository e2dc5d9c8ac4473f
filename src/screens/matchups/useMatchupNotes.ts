import { useState } from 'react';
import { useCharacters } from '../../context/games';
import { useLive } from '../../context/live';
import { usePaged, type Paged } from '../../context/usePaged';
import type { Character } from '../../services/characters';
import { listMatchupNotes, type MatchupNote, type NoteFilter } from '../../services/matchups';
import { tagsOf } from '../../services/tags';

export interface NoteFilters extends NoteFilter {
  tags: string[];
  characters: Character[];
  choose: (changes: NoteFilter) => void;
}

/** A matchup's notes, and the filters that they offer. */
export function useMatchupNotes(
  { id, gameId }: Character,
  firstId?: string,
): Paged<MatchupNote> & { filters: NoteFilters } {
  const roster = useCharacters(gameId) ?? [];
  const query = { where: { opponentCharacterId: id } };
  const [tags = [], counts = {}] =
    useLive(['noteFilters', id], ['matchupNotes'], (db) =>
      Promise.all([
        tagsOf(db, 'matchupNotes', query),
        db.totalsBy('matchupNotes', 'myCharacterId', query),
      ]),
    ) ?? [];
  const characters = roster.filter((character) => character.id in counts);

  // A filter ends with the last note that it matched, since its chip is then gone.
  const [chosen, setChosen] = useState<NoteFilter>({});
  const filter = {
    tag: tags.find((tag) => tag === chosen.tag),
    myCharacterId: characters.find((character) => character.id === chosen.myCharacterId)?.id,
  };
  const notes = usePaged(['matchupNotes', id, filter, firstId], ['matchupNotes'], (db, limit) =>
    listMatchupNotes(db, id, { ...filter, firstId, limit }),
  );
  const choose = (changes: NoteFilter): void => setChosen({ ...filter, ...changes });
  return { ...notes, filters: { ...filter, tags, characters, choose } };
}
