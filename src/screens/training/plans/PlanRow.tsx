import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import type { Plan } from '../../../services/plans';
import { go } from '../../navigate';
import { RowWithButtons } from '../RowWithButtons';
import { useSteps } from '../useTraining';
import { StartButton } from './StartButton';
import { usePlanFacts } from './usePlanFacts';

export function PlanRow({ plan }: { plan: Plan }): ReactElement {
  const steps = useSteps(plan.id);
  const { length, size, days } = usePlanFacts(plan, steps);
  return (
    <RowWithButtons
      buttons={<StartButton kind="secondary" plan={plan} disabled={steps?.length === 0} />}
    >
      <Row
        icon="stopwatch-outline"
        overline={days}
        title={plan.name}
        subtitle={steps ? `${size} · ${length}` : ' '}
        onPress={() => go('Training', { part: 'plans', id: plan.id })}
      />
    </RowWithButtons>
  );
}
