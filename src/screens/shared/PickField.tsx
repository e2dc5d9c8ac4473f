import type { ReactElement } from 'react';
import { ChipChoice } from '../../components/Chip';
import type { Binding, FieldProps } from '../../components/Field';
import { Column } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { useList } from '../../context/live';
import { declarationOf } from '../../domain/records';
import { NOTHING_PICKED, pickOf, type Pickable, type Picked } from '../../services/picks';
import { space } from '../../styles/theme';

const MOST_OFFERED = 6;

interface Props extends Binding<Picked>, FieldProps {
  type: Pickable;
  gameId: string;
  placeholder: string;
}

/** One of a game's records: tap one of the first or newest, or type to narrow them. Save it with `findPicked`. */
export function PickField({ type, gameId, value, onChange, ...field }: Props): ReactElement {
  const matching = value.id ? '' : value.name;
  const found = useList(
    type,
    { where: { gameId }, matching, descending: !declarationOf(type).sortBy, limit: MOST_OFFERED },
    { keepPrevious: true },
  );
  const listed = (found ?? []).map((record) => pickOf(type, record));
  const offered =
    value.id && !listed.some(({ id }) => id === value.id) ? [value, ...listed] : listed;
  return (
    <Column gap={space.sm}>
      <TextField {...field} value={value.name} onChange={(name) => onChange({ id: null, name })} />
      {offered.length > 0 && (
        <ChipChoice
          wrap
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
          value={value.id}
          onChange={(id) => onChange(offered.find((pick) => pick.id === id) ?? NOTHING_PICKED)}
        />
      )}
    </Column>
  );
}
