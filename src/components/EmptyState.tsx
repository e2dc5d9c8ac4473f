import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../styles/theme';
import { Button, type ButtonProps } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: ButtonProps;
}

/** One sentence and one action. */
export function EmptyState({ icon, tone, message, action }: Props): ReactElement {
  return (
    <Column gap={space.md} style={styles.box}>
      <IconSquare name={icon} tone={tone} size={72} />
      <Text tone="muted" centered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', paddingVertical: 40, paddingHorizontal: space.md },
  message: { maxWidth: 340 },
});
