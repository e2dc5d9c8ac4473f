import type { ReactElement } from 'react';
import { ChipChoice } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useCharacters } from '../../context/games';
import { fold } from '../../domain/text';
import { findCharacter } from '../../services/characters';
import { space } from '../../styles/theme';

/** A character by name: tap one of the roster or type a new one. Save it with `characterNamed`. */
export function CharacterField({
  gameId,
  ...field
}: TextFieldProps & { gameId: string }): ReactElement {
  const roster = useCharacters(gameId) ?? [];
  const chosen = findCharacter(roster, field.value);
  const typed = fold(field.value);
  const offered = chosen
    ? [chosen, ...roster.filter((character) => character !== chosen)]
    : roster.filter(({ name }) => fold(name).includes(typed));
  return (
    <Column gap={space.sm}>
      <TextField autoCapitalize="words" autoCorrect={false} {...field} />
      {offered.length > 0 && (
        <ChipChoice
          options={offered.slice(0, 6).map(({ name }) => ({ value: name, label: name }))}
          value={chosen?.name ?? ''}
          onChange={(name) => field.onChange(name === chosen?.name ? '' : name)}
        />
      )}
    </Column>
  );
}
