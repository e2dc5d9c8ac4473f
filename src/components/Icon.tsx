import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { useIsCrowded } from './textRoom';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone, color }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? (tone ? theme.ink[tone] : theme.text)}
    />
  );
}

/** An icon on a tinted square. */
export function IconSquare({ name, size = 44, tone = 'cyan' }: Omit<Props, 'color'>): ReactElement {
  const backgroundColor = useTheme().tint[tone];
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

/** The square that a row leads with, unless the words need its room. */
export function RowIcon(props: Pick<Props, 'name' | 'tone'>): ReactElement | null {
  return useIsCrowded() ? null : <IconSquare {...props} />;
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
