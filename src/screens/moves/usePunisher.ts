import { create } from 'zustand';
import { useWrite } from '../../context/actions';
import { useCharacters } from '../../context/games';
import { findCharacter, type Character } from '../../services/characters';
import type { Game } from '../../services/games';

/** The character last chosen in each game, for as long as the app is open. */
const useChosen = create<Record<string, string | undefined>>(() => ({}));

interface Punisher {
  /** Undefined while loading. */
  roster: Character[] | undefined;
  character: Character | undefined;
  choose: (character: Character) => void;
}

/** The character that the player punishes with. In a game without a main, the first choice is it. */
export function usePunisher(game: Game): Punisher {
  const write = useWrite();
  const roster = useCharacters(game.id);
  const chosenId = useChosen((chosen) => chosen[game.id]);
  const main = findCharacter(roster ?? [], game.mainCharacter);
  return {
    roster,
    character: roster?.find(({ id }) => id === chosenId) ?? main,
    choose: ({ id, name }) => {
      if (main) useChosen.setState({ [game.id]: id === main.id ? undefined : id });
      else write((tx) => tx.update('games', game.id, { mainCharacter: name }));
    },
  };
}
