import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import type { Plan } from '../../../services/plans';
import { go } from '../../navigate';
import { useSteps } from '../useTraining';
import { StartButton } from './StartButton';
import { usePlanFacts } from './usePlanFacts';

export function PlanRow({ plan }: { plan: Plan }): ReactElement {
  const steps = useSteps(plan.id);
  const { length, size, days } = usePlanFacts(plan, steps);
  return (
    <Row
      overline={days}
      title={plan.name}
      subtitle={steps ? `${size} · ${length}` : ' '}
      controls={!!steps?.length && <StartButton compact plan={plan} />}
      onPress={() => go('Training', { part: 'plans', id: plan.id })}
    />
  );
}
