import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useLive, type LiveRead } from '../../context/live';
import { useToday } from '../../context/useToday';
import { oncePerDrill } from '../../domain/planRun';
import type { Game } from '../../services/games';
import { listSteps, plansOn, type Plan, type Step } from '../../services/plans';
import { go } from '../navigate';
import { DrillProgress } from './drills/DrillProgress';
import { StartButton } from './plans/StartButton';
import { useRepsToday } from './useTraining';

const MOST_PLANS = 3;
const openPlans = (): void => go('Training', { part: 'plans' });

export const plansRead = (
  gameId: string,
  day: string,
): LiveRead<{ plan: Plan; steps: Step[] }[]> => [
  ['plansOn', gameId, day],
  ['plans', 'planSteps', 'drills'],
  async (db) => {
    const found = await plansOn(db, gameId, day, MOST_PLANS + 1);
    return Promise.all(found.map(async (plan) => ({ plan, steps: await listSteps(db, plan.id) })));
  },
];

function PlanToday({
  plan,
  steps,
  reps,
}: {
  plan: Plan;
  steps: Step[];
  reps: Record<string, number>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <SectionHeader title={t('plans.todayNamed', { name: plan.name })}>
        <StartButton compact plan={plan} />
      </SectionHeader>
      <RowCard>
        {oncePerDrill(steps).map(({ drill }) => (
          <DrillProgress key={drill.id} drill={drill} reps={reps[drill.id]} />
        ))}
      </RowCard>
    </Column>
  );
}

/** Today's plans, each with its drills' progress. */
export function TodayCard({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const plans = useLive(...plansRead(game.id, useToday()));
  const reps = useRepsToday(game.id);
  if (!plans || !reps) return null;
  return (
    <Column>
      {plans.slice(0, MOST_PLANS).map(({ plan, steps }) => (
        <PlanToday key={plan.id} plan={plan} steps={steps} reps={reps} />
      ))}
      {plans.length > MOST_PLANS && (
        <Button kind="plain" label={t('plans.seeAll')} onPress={openPlans} />
      )}
      {plans.length === 0 && (
        <RowCard>
          <Row
            icon="barbell-outline"
            overline={t('plans.noneToday')}
            title={t('plans.invite')}
            onPress={openPlans}
          />
        </RowCard>
      )}
    </Column>
  );
}
