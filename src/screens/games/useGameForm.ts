import { setActiveGame } from '../../context/games';
import { useForm, type Form } from '../../context/useForm';
import { usualNotation } from '../../domain/gameDefaults';
import { DEFAULT_SAFE_LIMIT, type NotationStyle } from '../../domain/records/games';
import { readWholeNumber } from '../../domain/text';
import { saveGame, type Game } from '../../services/games';

interface GameValues {
  name: string;
  mainCharacter: string;
  /** Null until chosen: the name suggests one. */
  notation: NotationStyle | null;
  safeLimit: string;
}

export function useGameForm(game: Game | undefined, onSaved: () => void): Form<GameValues> {
  return useForm<GameValues, Game>({
    draftKey: `game:${game?.id ?? 'new'}`,
    initial: {
      name: game?.name ?? '',
      mainCharacter: game?.mainCharacter ?? '',
      notation: game?.notation ?? null,
      safeLimit: String(game?.safeLimit ?? DEFAULT_SAFE_LIMIT),
    },
    save: (tx, values) =>
      saveGame(tx, game, {
        ...values,
        notation: values.notation ?? usualNotation(values.name),
        safeLimit: readWholeNumber(values.safeLimit) ?? DEFAULT_SAFE_LIMIT,
      }),
    onSaved: (saved) => {
      if (!game) setActiveGame(saved.id);
      onSaved();
    },
  });
}
