import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useRecord } from '../../../context/live';
import type { PlanRun, RunPlace, RunStep } from '../../../domain/planRun';
import { soundAllowed } from '../../../platform/soundAllowed';
import { useShortcuts } from '../../../platform/useShortcuts';
import type { Plan } from '../../../services/plans';
import { radius, space } from '../../../styles/theme';
import { useIsSideways } from '../../../styles/useTheme';
import { RepButtons } from '../drills/RepButtons';
import { Stage } from '../Stage';
import { Countdown } from './Countdown';
import { KeepAwake } from './KeepAwake';
import { StepTrack } from './StepTrack';
import { Transport } from './Transport';
import { useTicking } from './useRunClock';
import { useRunControls } from './useRunControls';

interface Props {
  plan: Plan;
  run: PlanRun;
  step: RunStep;
  place: RunPlace;
}

export function RunningStep({ plan, run, step, place }: Props): ReactElement {
  const { t } = useTranslation();
  const sideways = useIsSideways();
  const drill = useRecord('drills', step.drillId);
  const audible = useTicking(soundAllowed);
  const controls = useRunControls(plan.id, place.index);
  const { steps, paused } = run;

  const count = (reps: number): void => controls.countReps(step.drillId, reps);
  useShortcuts(
    {
      Space: controls.togglePause,
      ArrowRight: controls.skip,
      ArrowLeft: controls.back,
      ArrowUp: () => count(1),
    },
    useIsFocused(),
  );

  const counter = (
    <RepButtons name={step.name} onCount={count}>
      <Column gap={0} style={styles.reps}>
        <Text variant="mono" centered>
          {t('drills.repCount', { count: run.reps[step.drillId] ?? 0 })}
        </Text>
        {drill && (
          <Text variant="caption" tone="muted" centered>
            {t('drills.targetOf', { target: drill.targetReps })}
          </Text>
        )}
      </Column>
    </RepButtons>
  );

  return (
    <Stage fullWidth>
      {!paused && <KeepAwake />}
      {!audible && <Banner icon="volume-mute" message={t('planRun.soundBlocked')} />}
      <Column style={[styles.fill, sideways && styles.sideways]}>
        <Card style={[styles.card, sideways ? styles.wider : styles.fill]}>
          <StepTrack steps={steps} place={place} />
          <Column gap={sideways ? 0 : space.xs} aria-live="polite">
            <Text variant="label" tone={paused ? 'orange' : 'muted'} centered>
              {t(paused ? 'planRun.pausedOn' : 'planRun.step', {
                step: place.index + 1,
                total: steps.length,
              })}
            </Text>
            <Text role="heading" aria-level={2} variant={sideways ? 'heading' : 'display'} centered>
              {step.name}
            </Text>
            {!sideways && !!drill?.description && (
              <Text tone="muted" centered numberOfLines={4}>
                {drill.description}
              </Text>
            )}
          </Column>
          <Countdown secondsLeft={place.secondsLeft} seconds={step.minutes * 60} paused={paused} />
          {!sideways && counter}
        </Card>
        <Column style={sideways && styles.narrower}>
          {sideways && <Card>{counter}</Card>}
          <Transport controls={controls} paused={paused} next={steps[place.index + 1]} />
        </Column>
      </Column>
    </Stage>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { borderRadius: radius.lg },
  sideways: { flexDirection: 'row' },
  wider: { flex: 4 },
  narrower: { flex: 3 },
  reps: { flex: 1.4 },
});
