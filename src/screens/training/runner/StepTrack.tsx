import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import type { RunPlace, RunStep } from '../../../domain/planRun';
import { space } from '../../../styles/theme';

/** A bar for each step, as long as its minutes and filled as far as the run has come. */
export function StepTrack({ steps, place }: { steps: RunStep[]; place: RunPlace }): ReactElement {
  return (
    <Inline gap={space.xs}>
      {steps.map(({ name, minutes }, at) => {
        const seconds = minutes * 60;
        const left = at === place.index ? place.secondsLeft : 0;
        return (
          <View key={at} style={{ flex: minutes }}>
            <ProgressBar label={name} max={seconds} value={at > place.index ? 0 : seconds - left} />
          </View>
        );
      })}
    </Inline>
  );
}
