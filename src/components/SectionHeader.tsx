import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../platform/textSize';
import { Inline } from './Layout';
import { Text } from './Text';

const TITLE_ROOM = 90;

/** A heading, with `children` at the far end of its line, or below if they would squeeze it. */
export function SectionHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const flexBasis = TITLE_ROOM * useFontScale();
  return (
    <Inline wrap style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading" style={[styles.title, { flexBasis }]}>
        {title}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 32, rowGap: 0 }, title: { flexGrow: 1 } });
