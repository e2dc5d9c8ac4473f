import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, type Tone } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: 'primary' | 'secondary' | 'danger' | 'plain';
  compact?: boolean;
  busy?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  compact,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const [backgroundColor, color] = {
    primary: [theme.primary, theme.onFill],
    secondary: [theme.tint.cyan, theme.ink.cyan],
    danger: [theme.tint.bad, theme.ink.bad],
    plain: [undefined, theme.ink.cyan],
  }[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        !!backgroundColor && { backgroundColor },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  color?: string;
}

export function IconButton({
  icon,
  label,
  tone,
  color,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Icon name={icon} size={24} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.target },
  grow: { flexGrow: 1, flexShrink: 1 },
  iconButton: { alignItems: 'center', borderRadius: radius.pill },
});
