import type { ReactElement } from 'react';
import { radius, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export interface ToastContent {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Only its button takes taps, so a toast never blocks what lies under it. */
export function ToastCard({ message, failed, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <Inline role={failed ? 'alert' : 'status'} style={styles.card}>
      <Inline grow style={styles.message}>
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone={failed ? 'bad' : 'good'} />
        <Text variant="label">{message}</Text>
      </Inline>
      {action && <Button compact kind="plain" {...action} />}
    </Inline>
  );
}

const useStyles = makeStyles((theme) => ({
  card: {
    width: '92%',
    maxWidth: 440,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: theme.raisedShadow,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: 14, pointerEvents: 'none' },
}));
