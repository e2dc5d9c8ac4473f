import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { TextEdit } from '../../domain/textEdit';

interface TextEdits {
  apply: (edit: TextEdit) => void;
  /** For the input that is edited. */
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
}

/** Lets buttons edit an input at its caret. */
export function useTextEdits(
  value: string,
  onChange: (value: string) => void,
  { startAtEnd = false } = {},
): TextEdits {
  const caret = useRef({ start: Infinity, end: Infinity });
  // Set only until the input has taken it: a controlled selection disturbs typing.
  const [selection, setSelection] = useState(
    startAtEnd ? { start: value.length, end: value.length } : undefined,
  );
  return {
    apply: (edit) => {
      const { start, end } = caret.current;
      const { before, inside, after } = edit({
        before: value.slice(0, start),
        inside: value.slice(start, end),
        after: value.slice(end),
      });
      caret.current = { start: before.length, end: before.length + inside.length };
      setSelection(caret.current);
      onChange(before + inside + after);
    },
    inputProps: {
      selection,
      onSelectionChange: (event) => {
        caret.current = event.nativeEvent.selection;
        setSelection(undefined);
      },
    },
  };
}
