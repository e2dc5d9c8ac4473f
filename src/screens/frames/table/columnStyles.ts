import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../../styles/theme';

/** `stacked` gives the input a line of its own; `roomy` adds the hit level and damage. */
export type TableLayout = 'stacked' | 'usual' | 'roomy';

const USUAL_FROM = 350;
const ROOMY_FROM = 1240;

export function useTableLayout(): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < USUAL_FROM) return 'stacked';
  return width / fontScale < ROOMY_FROM ? 'usual' : 'roomy';
}

/** The widths that a table's head and its rows share. */
export const columnStyles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: space.gap,
  },
  wholeLine: { width: '100%' },
  input: { flex: 10 },
  startup: { flex: 7 },
  onBlock: { flex: 8 },
  onHit: { flex: 5.5 },
  hitLevel: { flex: 6 },
  damage: { flex: 7 },
});
