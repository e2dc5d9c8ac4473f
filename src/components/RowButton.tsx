import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { space } from '../styles/theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A tappable row of a card, for content that `Row` cannot lay out. */
export function RowButton({ style, ...rest }: TouchableProps): ReactElement {
  return <Touchable style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    outlineOffset: -2,
  },
});

export const rowLayout: ViewStyle = styles.row;
