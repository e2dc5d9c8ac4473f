import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePageScroll } from '../../components/Page';
import { space } from '../../styles/theme';

/** The body of a run: it fills the screen, so that the controls sit under the thumb. */
export function Stage({
  children,
  fullWidth,
}: {
  children: ReactNode;
  fullWidth?: boolean;
}): ReactElement {
  const scroll = usePageScroll(fullWidth);
  return (
    <ScrollView {...scroll} contentContainerStyle={[scroll.contentContainerStyle, styles.stage]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, alignSelf: 'center', gap: space.gap } });
