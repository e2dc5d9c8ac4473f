import type { ReactElement } from 'react';
import { DayPicker } from '../platform/DayPicker';
import { Field, type Binding, type FieldProps } from './Field';

/** A calendar day as `YYYY-MM-DD`, chosen in the platform's own picker. */
export function DateField({
  value,
  onChange,
  ...field
}: Binding<string> & FieldProps): ReactElement {
  return (
    <Field {...field}>
      <DayPicker label={field.label} day={value} onChange={onChange} />
    </Field>
  );
}
