import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** How a control is bound to one value of a form. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Called on Enter in a one-line field, or Ctrl+Enter in a longer one. */
  onSubmit?: () => void;
  error?: string;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of its row. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6} grow={grow} style={grow && { alignSelf: 'flex-start' }}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="bad">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
