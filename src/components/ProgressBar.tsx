import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';

interface Props {
  value: number;
  max: number;
  /** What a screen reader calls it. */
  label: string;
}

export function ProgressBar({ value, max, label }: Props): ReactElement {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(1, value / max) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: { height: 7, borderRadius: radius.pill, backgroundColor: theme.line },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: theme.primary },
}));
