import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from './Layout';
import { Text } from './Text';

/** A heading, with `children` at the far end of its line. */
export function SectionHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Inline style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 32 }, title: { flexGrow: 1 } });
