import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

interface Props {
  buttons: ReactNode;
  children: ReactNode;
}

/** A row that opens a record, over the buttons that act on it without opening it. */
export function RowWithButtons({ buttons, children }: Props): ReactElement {
  return (
    <View>
      {children}
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { padding: space.md, paddingTop: 0 } });
