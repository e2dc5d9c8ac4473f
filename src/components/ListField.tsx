import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fold, splitList } from '../domain/text';
import { space } from '../styles/theme';
import { Chip, ChipRow } from './Chip';
import { Column } from './Layout';
import { TextField, type TextFieldProps } from './TextField';

/** Tags or names typed with commas, with known ones a tap away. Read its value with `splitList`. */
export function ListField({
  suggestions = [],
  ...field
}: TextFieldProps & { suggestions?: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const items = splitList(field.value);
  return (
    <Column gap={space.sm}>
      <TextField autoCapitalize="none" placeholder={t('common.commaSeparated')} {...field} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => {
            const others = items.filter((item) => fold(item) !== fold(suggestion));
            const selected = others.length < items.length;
            const toggled = selected ? others : [...items, suggestion];
            return (
              <Chip
                key={suggestion}
                label={suggestion}
                selected={selected}
                onPress={() => field.onChange(toggled.join(', '))}
              />
            );
          })}
        </ChipRow>
      )}
    </Column>
  );
}
