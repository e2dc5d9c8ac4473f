import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../../services/drills';
import { space } from '../../../styles/theme';
import { useRepsToday } from '../useTraining';
import { DrillProgress } from './DrillProgress';
import { RepButtons } from './RepButtons';
import { useRepCounter } from './useRepCounter';

export function DrillRow({ drill }: { drill: Drill }): ReactElement {
  const reps = useRepsToday(drill.gameId);
  const { count } = useRepCounter(drill);
  return (
    <View>
      <DrillProgress drill={drill} reps={reps?.[drill.id]} />
      <View style={styles.buttons}>
        <RepButtons name={drill.name} onCount={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { padding: space.md, paddingTop: 0 } });
