import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { size } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { useAimedTap } from './useAimedTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  ref?: Ref<View>;
}

/** The base of everything tappable: thumb-sized, with hover, pressed and disabled looks. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  // react-native-web answers Space on buttons alone.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={useAimedTap(onPress)}
      onKeyDown={pressOnSpace}
      style={({ pressed, hovered }) => [
        styles.target,
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  hovered: { backgroundColor: theme.hover, filter: `brightness(${theme.dark ? 1.12 : 0.97})` },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
