import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { InPane, Screen, type ScreenProps } from './Screen';

interface Props extends ScreenProps {
  /** The open record, as a `Screen` of its own; null when none is open. */
  detail: ReactElement | null;
  /** Fills the pane until a record is opened. Without one, the list takes the whole width. */
  placeholder?: ReactNode;
  listWidth?: number;
}

/** A list (`children`) and its detail: side by side on a wide screen, one at a time on a phone. */
export function SplitScreen({
  detail,
  placeholder,
  listWidth = size.listPane,
  children,
  ...screen
}: Props): ReactElement {
  const wide = useIsWide();
  if (detail && !wide) return detail;
  const pane = wide && (detail ?? placeholder);
  return (
    <Screen {...screen}>
      <View style={styles.panes}>
        <View style={pane ? [styles.list, { width: listWidth }] : styles.rest}>{children}</View>
        {!!pane && (
          <View style={styles.rest}>
            <InPane value>{pane}</InPane>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { maxWidth: '42%' },
  rest: { flex: 1 },
});
