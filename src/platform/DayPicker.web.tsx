import type { ReactElement } from 'react';
import { radius, size } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import type { DayPickerProps } from './DayPicker';

export function DayPicker({ label, day, onChange }: DayPickerProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={day}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        padding: '0 14px',
        border: `1px solid ${theme.outline}`,
        borderRadius: radius.md,
        background: theme.page,
        color: theme.text,
        font: 'max(16px, 1rem) -apple-system, "Segoe UI", Roboto, sans-serif',
      }}
    />
  );
}
