import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { scaled } from '../platform/textSize';
import { useTheme } from '../styles/useTheme';

interface Props extends TextInputProps {
  ref?: Ref<TextInput | null>;
}

/** The base of everything typed into. */
export function Input({ autoFocus, ref, style, ...rest }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  // react-native-web rewinds the caret just after `autoFocus`, which scrambles a quick first key.
  const focusOnceMounted = useRef(autoFocus && Platform.OS === 'web');
  useEffect(() => {
    if (focusOnceMounted.current) input.current?.focus();
  }, []);
  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && Platform.OS !== 'web'}
      placeholderTextColor={useTheme().ink.muted}
      style={scaled(style)}
      {...rest}
    />
  );
}
