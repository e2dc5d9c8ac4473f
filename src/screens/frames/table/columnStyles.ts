import { StyleSheet } from 'react-native';
import { useTextWidth } from '../../../components/textRoom';
import { space } from '../../../styles/theme';

/** `stacked` gives the input a line of its own; `roomy` adds the hit level and damage. */
export type TableLayout = 'stacked' | 'usual' | 'roomy';

const USUAL_FROM = 350;
const ROOMY_FROM = 1240;

export function useTableLayout(): TableLayout {
  const width = useTextWidth();
  if (width < USUAL_FROM) return 'stacked';
  return width < ROOMY_FROM ? 'usual' : 'roomy';
}

const share = (flex: number): { flex: number; minWidth: number } => ({ flex, minWidth: 0 });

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
  input: share(10),
  startup: share(7),
  onBlock: share(8),
  onHit: share(6),
  hitLevel: share(6),
  damage: share(7),
});
