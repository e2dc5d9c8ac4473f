import type { KeyboardEvent as KeyEvent } from 'react';
import 'react-native';

/** Props that react-native-web understands and phones ignore. */
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?: (event: KeyEvent) => void;
    'aria-current'?: 'page' | 'time';
  }
  interface TextProps {
    'aria-level'?: number;
    href?: string;
  }
  interface TextInputProps {
    'aria-invalid'?: boolean;
  }
}
