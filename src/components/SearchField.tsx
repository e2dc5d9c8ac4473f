import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, size, space } from '../styles/theme';
import { makeStyles, useTheme } from '../styles/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface Props extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, onChange, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useTheme().ink.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        style={styles.input}
        {...rest}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} tone="muted" />
      </View>
      {rest.value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear')}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.control,
    paddingHorizontal: 46,
    fontSize: 16,
    color: theme.text,
    backgroundColor: theme.card,
    borderColor: theme.outline,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
