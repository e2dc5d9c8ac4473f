import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { useIsWide } from '../styles/useTheme';
import { Column } from './Layout';

/** Two runs of cards: side by side on a wide screen, one after the other on a phone. */
export function TwoColumns({ first, second }: Record<'first' | 'second', ReactNode>): ReactElement {
  const wide = useIsWide();
  return wide ? (
    <Column gap={space.lg} style={styles.sideBySide}>
      <Column grow>{first}</Column>
      <Column grow>{second}</Column>
    </Column>
  ) : (
    <Column>
      {first}
      {second}
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row', maxWidth: 1200 } });
