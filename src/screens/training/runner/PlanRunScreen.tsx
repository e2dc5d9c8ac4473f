import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocal } from '../../../context/live';
import type { PlanRun } from '../../../domain/planRun';
import { runKey, type Plan } from '../../../services/plans';
import { useParams } from '../../navigate';
import { Screen } from '../../shared/Screen';
import { WithRecord } from '../../shared/WithRecord';
import { Headline } from '../Headline';
import { StartButton } from '../plans/StartButton';
import { usePlanFacts } from '../plans/usePlanFacts';
import { Stage } from '../Stage';
import { useSteps } from '../useTraining';
import { RunningStep } from './RunningStep';
import { RunSummary } from './RunSummary';
import { useRunPlace, useStepCue } from './useRunClock';

function Ready({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { length } = usePlanFacts(plan, useSteps(plan.id));
  return (
    <Stage>
      <Headline figure={length} caption={t('planRun.ready')}>
        <StartButton plan={plan} />
      </Headline>
    </Stage>
  );
}

function UnderWay({ plan, run }: { plan: Plan; run: PlanRun }): ReactElement {
  const place = useRunPlace(run);
  const step = run.steps[place.index];
  useStepCue(place.index, !step);
  return step ? (
    <RunningStep plan={plan} run={run} step={step} place={place} />
  ) : (
    <RunSummary plan={plan} run={run} />
  );
}

export function PlanRunScreen(): ReactElement {
  const { id } = useParams<'PlanRun'>();
  const run = useLocal<PlanRun>(runKey(id));
  return (
    <WithRecord type="plans" id={id}>
      {(plan) => (
        <Screen title={plan.name}>
          {run && <UnderWay plan={plan} run={run} />}
          {run === null && <Ready plan={plan} />}
        </Screen>
      )}
    </WithRecord>
  );
}
