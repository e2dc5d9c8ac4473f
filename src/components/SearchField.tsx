import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { radius, size, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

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
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        style={[styles.input, rest.value === '' && styles.empty]}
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
  empty: { paddingRight: space.sm },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
