import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../styles/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Column({ gap = space.gap, grow, style, ...rest }: Props): ReactElement {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

/** Children side by side, centred on their line. */
export function Inline({
  gap = space.sm,
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.inline, { gap }, grow && styles.grow, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
