import type { ReactElement } from 'react';
import { ChipChoice } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { space } from '../../styles/theme';
import { usePlayers } from './usePlayers';

const SUGGESTIONS = 5;

/** A player by handle: tap a known one or type a new one. Save it with `playerNamed`. */
export function HandleField({
  gameId,
  ...field
}: TextFieldProps & { gameId: string }): ReactElement {
  const { items = [] } = usePlayers(gameId, field.value, SUGGESTIONS);
  const options = items.map(({ handle }) => ({ value: handle, label: handle }));
  return (
    <Column gap={space.sm}>
      <TextField autoCapitalize="none" autoCorrect={false} {...field} />
      {options.length > 0 && (
        <ChipChoice options={options} value={field.value} onChange={field.onChange} />
      )}
    </Column>
  );
}
