import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useRecord } from '../../../context/live';
import type { PlanRun, RunPlace, RunStep } from '../../../domain/planRun';
import { soundAllowed } from '../../../platform/soundAllowed';
import { useShortcuts } from '../../../platform/useShortcuts';
import type { Plan } from '../../../services/plans';
import { radius, space } from '../../../styles/theme';
import { BigButton } from '../BigButton';
import { RepButtons } from '../drills/RepButtons';
import { Stage } from '../Stage';
import { Countdown } from './Countdown';
import { KeepAwake } from './KeepAwake';
import { StepTrack } from './StepTrack';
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
  const drill = useRecord('drills', step.drillId);
  const audible = useTicking(soundAllowed);
  const { togglePause, skip, back, finish, countReps } = useRunControls(plan.id, place.index);
  const { steps, paused } = run;
  const next = steps[place.index + 1];

  const count = (reps: number): void => countReps(step.drillId, reps);
  useShortcuts(
    { Space: togglePause, ArrowRight: skip, ArrowLeft: back, ArrowUp: () => count(1) },
    useIsFocused(),
  );

  return (
    <Stage fullWidth>
      {!paused && <KeepAwake />}
      {!audible && <Banner icon="volume-mute" message={t('planRun.soundBlocked')} />}
      <StepTrack steps={steps} place={place} />
      <Card style={styles.card}>
        <Column gap={space.xs} aria-live="polite">
          <Text variant="label" tone={paused ? 'orange' : 'muted'} centered>
            {t(paused ? 'planRun.pausedOn' : 'planRun.step', {
              step: place.index + 1,
              total: steps.length,
            })}
          </Text>
          <Text role="heading" aria-level={2} variant="display" centered>
            {step.name}
          </Text>
          {!!drill?.description && (
            <Text tone="muted" centered numberOfLines={4}>
              {drill.description}
            </Text>
          )}
        </Column>
        <Countdown secondsLeft={place.secondsLeft} seconds={step.minutes * 60} paused={paused} />
        <RepButtons name={step.name} onCount={count}>
          <Text variant="mono" centered style={styles.reps}>
            {t('drills.repCount', { count: run.reps[step.drillId] ?? 0 })}
          </Text>
        </RepButtons>
      </Card>
      <Inline gap={space.gap}>
        <BigButton
          tone="cyan"
          icon="play-skip-back"
          aria-label={t('planRun.previous')}
          onPress={back}
        />
        <BigButton
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'training.resume' : 'planRun.pause')}
          style={styles.pause}
          onPress={togglePause}
        />
        <BigButton
          tone="cyan"
          icon="play-skip-forward"
          aria-label={t('planRun.skip')}
          onPress={skip}
        />
      </Inline>
      <Inline wrap>
        <Text variant="label" tone="muted" style={styles.next}>
          {next ? t('planRun.next', { name: next.name }) : t('planRun.last')}
        </Text>
        <Button compact kind="plain" label={t('planRun.finish')} onPress={finish} />
      </Inline>
    </Stage>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: space.lg, borderRadius: radius.lg },
  reps: { flex: 1.4 },
  pause: { flex: 2.4, minHeight: 80 },
  next: { flexGrow: 1, flexBasis: 140, paddingLeft: space.sm },
});
