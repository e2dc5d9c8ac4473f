import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../context/useFormat';
import type { DayTotal } from '../../../domain/drills';
import { space } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';

const HEIGHT = 84;
const STUB = 3;

/** A bar for each day, today last, under a line at the target. */
export function RepChart({ days, target }: { days: DayTotal[]; target: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const top = Math.max(target, ...days.map((day) => day.reps));
  const heightOf = (reps: number): number => Math.max(STUB, (reps / top) * HEIGHT);
  const nameOf = ({ date }: DayTotal): string =>
    format.day(date, { month: 'short', day: 'numeric' });
  const spoken = days
    .filter((day) => day.reps > 0)
    .map((day) => t('drills.chartDay', { day: nameOf(day), reps: day.reps }))
    .join('; ');

  return (
    <Card>
      <Inline wrap style={styles.ends}>
        <Text variant="strong">{t('drills.chartTitle')}</Text>
        <Inline gap={6}>
          <View style={[styles.line, styles.key]} />
          <Text variant="small" tone="muted">
            {t('drills.targetOf', { target })}
          </Text>
        </Inline>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={spoken ? t('drills.chartSummary', { days: spoken }) : t('drills.chartEmpty')}
        style={styles.plot}
      >
        {days.map(({ date, reps }, at) => (
          <View
            key={date}
            style={[
              styles.bar,
              { height: heightOf(reps) },
              reps > 0 && (at === days.length - 1 ? styles.today : styles.trained),
            ]}
          />
        ))}
        <View style={[styles.line, styles.target, { bottom: heightOf(target) }]} />
      </View>
      <Inline style={[styles.ends, styles.axis]}>
        {[...days.slice(0, 1), ...days.slice(-1)].map((day) => (
          <Text key={day.date} variant="caption" tone="muted">
            {nameOf(day)}
          </Text>
        ))}
      </Inline>
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  ends: { justifyContent: 'space-between' },
  axis: { marginTop: -6 },
  plot: { flexDirection: 'row', alignItems: 'flex-end', columnGap: '2%', height: HEIGHT },
  bar: { flex: 1, borderRadius: space.xs, backgroundColor: theme.line },
  trained: { backgroundColor: theme.primary },
  today: { backgroundColor: theme.accent },
  line: { height: 1, backgroundColor: theme.outline },
  key: { width: space.md },
  target: { position: 'absolute', left: 0, right: 0 },
}));
