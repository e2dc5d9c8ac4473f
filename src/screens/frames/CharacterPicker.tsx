import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import type { Character } from '../../services/characters';

interface ChipsProps {
  cast: readonly Character[];
  chosenId?: string;
  onPick: (character: Character) => void;
}

/** The whole cast at a glance, as on a select screen. */
export function CharacterChips({ cast, chosenId, onPick }: ChipsProps): ReactElement {
  return (
    <ChipRow wrap>
      {cast.map((character) => (
        <Chip
          key={character.id}
          role="radio"
          label={character.name}
          selected={character.id === chosenId}
          onPress={() => onPick(character)}
        />
      ))}
    </ChipRow>
  );
}

interface Props extends ChipsProps {
  title: string;
  onClose: () => void;
}

/** The cast in a sheet, which a pick closes. */
export function CharacterPicker({ title, onPick, onClose, ...chips }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <CharacterChips
        {...chips}
        onPick={(character) => {
          onPick(character);
          onClose();
        }}
      />
    </Sheet>
  );
}
