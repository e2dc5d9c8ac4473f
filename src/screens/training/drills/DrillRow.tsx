import type { ReactElement } from 'react';
import type { Drill } from '../../../services/drills';
import { RowWithButtons } from '../RowWithButtons';
import { useRepsToday } from '../useTraining';
import { DrillProgress } from './DrillProgress';
import { RepButtons } from './RepButtons';
import { useRepCounter } from './useRepCounter';

export function DrillRow({ drill }: { drill: Drill }): ReactElement {
  const reps = useRepsToday(drill.gameId);
  const { count } = useRepCounter(drill);
  return (
    <RowWithButtons buttons={<RepButtons name={drill.name} onCount={count} />}>
      <DrillProgress drill={drill} reps={reps?.[drill.id]} />
    </RowWithButtons>
  );
}
