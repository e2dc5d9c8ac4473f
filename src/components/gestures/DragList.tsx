import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Text } from '../Text';
import { DragRow, ROW_GAP } from './DragRow';
import { moved, type Drag } from './places';

/** How long a new order is shown before it must have been saved. */
const HOLD_MS = 2000;

interface Props {
  rows: readonly { id: string; label: string; content: ReactNode }[];
  onReorder: (ids: string[]) => void;
  children?: ReactNode;
}

/** The working part of `ReorderList`. */
export function DragList({ rows, onReorder, children }: Props): ReactElement {
  const { t } = useTranslation();
  const drag = useSharedValue<Drag | null>(null);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [held, setHeld] = useState<readonly string[]>([]);
  const [news, setNews] = useState('');

  const rank = (id: string): number => (held.includes(id) ? held.indexOf(id) : held.length);
  const shown = [...rows].sort((a, b) => rank(a.id) - rank(b.id));
  const ids = shown.map((row) => row.id);
  const order = ids.join();
  const heightsInOrder = ids.map((id) => heights[id] ?? 0);

  useLayoutEffect(() => drag.set(null), [drag, order]);
  useEffect(() => {
    if (held.length === 0) return undefined;
    const timer = setTimeout(() => setHeld([]), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const move = (from: number, to: number): void => {
    if (to === from || !shown[to]) return drag.set(null);
    const next = moved(ids, from, to);
    const said = t('reorder.moved', { name: shown[from]?.label, place: to + 1, total: ids.length });
    setHeld(next);
    setNews(said);
    AccessibilityInfo.announceForAccessibility(said);
    onReorder(next);
  };

  return (
    <GestureHandlerRootView style={styles.list}>
      {shown.map(({ id, label, content }, at) => (
        <DragRow
          key={id}
          index={at}
          label={label}
          drag={drag}
          heights={heightsInOrder}
          onHeight={(height) => setHeights((known) => ({ ...known, [id]: height }))}
          onMove={(to) => move(at, to)}
        >
          {content}
        </DragRow>
      ))}
      {children}
      <Text role="status" style={styles.unseen}>
        {news}
      </Text>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
