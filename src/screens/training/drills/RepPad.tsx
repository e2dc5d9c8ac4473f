import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Inline } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../context/useFormat';
import type { DayTotal } from '../../../domain/drills';
import { percentOf } from '../../../domain/percent';
import type { Drill } from '../../../services/drills';
import { radius, space } from '../../../styles/theme';
import { BigButton } from '../BigButton';
import { Verdicts } from '../Verdicts';
import { useRepCounter } from './useRepCounter';

/** Today's count against the target, and the buttons that raise it. */
export function RepPad({ drill, today }: { drill: Drill; today: DayTotal }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, undo } = useRepCounter(drill);
  const { reps, attempts, successes } = today;
  const toGo = drill.targetReps - reps;
  return (
    <Card style={styles.card}>
      <Column gap={0} aria-live="polite" style={styles.tally}>
        <Text variant="label" tone="muted">
          {t('drills.today')}
        </Text>
        <Text variant="mono" centered maxFontSizeMultiplier={1.2} style={styles.reps}>
          {format.number(reps)}
          <Text variant="mono" tone="muted" style={styles.target}>
            /{format.number(drill.targetReps)}
          </Text>
        </Text>
        <Text variant="label" tone={toGo > 0 ? 'muted' : 'good'}>
          {toGo > 0 ? t('drills.toGo', { count: toGo }) : t('drills.targetMet')}
        </Text>
      </Column>
      <IconButton
        icon="arrow-undo-outline"
        tone="muted"
        label={t('drills.undoTap')}
        disabled={!undo}
        style={styles.undo}
        onPress={undo}
      />
      <ProgressBar value={reps} max={drill.targetReps} label={t('drills.today')} />
      <Inline gap={space.gap} style={styles.main}>
        <BigButton variant="display" label={format.signed(1)} onPress={() => count(1)} />
        <BigButton
          variant="display"
          tone="cyan"
          label={format.signed(10)}
          onPress={() => count(10)}
        />
      </Inline>
      <Text variant="small" tone="muted" centered>
        {attempts > 0
          ? t('drills.successRate', {
              successes,
              attempts,
              percent: percentOf(successes, attempts),
            })
          : t('drills.successHint')}
      </Text>
      <Verdicts
        variant="strong"
        labels={[t('drills.dropped'), t('drills.landed')]}
        onVerdict={(landed) => count(1, Number(landed))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
  tally: { alignItems: 'center' },
  reps: { fontSize: 64 },
  target: { fontSize: 24 },
  undo: { position: 'absolute', top: space.sm, right: space.sm },
  main: { minHeight: 104, marginTop: space.xs },
});
