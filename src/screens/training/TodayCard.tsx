import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useLive } from '../../context/live';
import { useToday } from '../../context/useToday';
import { oncePerDrill } from '../../domain/planRun';
import type { Game } from '../../services/games';
import { plansOn, type Plan } from '../../services/plans';
import { go } from '../navigate';
import { DrillProgress } from './drills/DrillProgress';
import { StartButton } from './plans/StartButton';
import { useRepsToday, useSteps } from './useTraining';

const MOST_PLANS = 3;
const openPlans = (): void => go('Training', { part: 'plans' });

function PlanToday({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const steps = useSteps(plan.id);
  const reps = useRepsToday(plan.gameId);
  if (!steps || !reps) return null;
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
  const today = useToday();
  const plans = useLive(['plansOn', game.id, today], ['plans', 'planSteps'], (db) =>
    plansOn(db, game.id, today, MOST_PLANS + 1),
  );
  if (!plans) return null;
  return (
    <Column>
      {plans.slice(0, MOST_PLANS).map((plan) => (
        <PlanToday key={plan.id} plan={plan} />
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
