import type { ReactElement, Ref } from 'react';
import type { TextInput, TextInputKeyPressEvent, TextInputProps } from 'react-native';
import { MONO_FONT, radius, size, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { Field, type Binding, type FieldProps } from './Field';
import { Input } from './Input';

export interface TextFieldProps
  extends Binding<string>, FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'maxLength'> {
  mono?: boolean;
  ref?: Ref<TextInput>;
}

/** Takes no `maxLength`, which would cut pasted text: saving says when text is too long. */
export function TextField({
  label,
  hint,
  error,
  grow,
  mono,
  onChange,
  onSubmit,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const submitOnCtrlEnter = (event: TextInputKeyPressEvent): void => {
    const { key, ctrlKey, metaKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || isComposing || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    onSubmit?.();
  };
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        onChangeText={onChange}
        onKeyPress={submitOnCtrlEnter}
        onSubmitEditing={rest.multiline ? undefined : () => onSubmit?.()}
        {...(mono && { autoCapitalize: 'none', autoCorrect: false })}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          mono && styles.mono,
          !!error && styles.invalid,
          style,
        ]}
        {...rest}
      />
    </Field>
  );
}

const useStyles = makeStyles((theme) => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: 14,
    paddingVertical: space.gap,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.page,
    color: theme.text,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  mono: { fontFamily: MONO_FONT },
  invalid: { borderColor: theme.ink.bad },
}));
