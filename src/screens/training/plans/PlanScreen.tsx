import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { ReorderList } from '../../../components/ReorderList';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { useWrite } from '../../../context/actions';
import type { Plan } from '../../../services/plans';
import { useEditing } from '../../shared/useEditing';
import { DetailScreen } from '../DetailScreen';
import { Headline } from '../Headline';
import { useSteps } from '../useTraining';
import { PlanSheet } from './PlanSheet';
import { StartButton } from './StartButton';
import { StepSheet } from './StepSheet';
import { usePlanFacts } from './usePlanFacts';

export function PlanScreen({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const steps = useSteps(plan.id);
  const { length, size, days } = usePlanFacts(plan, steps);
  const sheet = useEditing(steps);
  const addStep = { icon: 'add', label: t('plans.addStep'), onPress: sheet.add } as const;

  return (
    <DetailScreen
      type="plans"
      id={plan.id}
      name={plan.name}
      editSheet={(onClose) => <PlanSheet gameId={plan.gameId} plan={plan} onClose={onClose} />}
    >
      <Page>
        {steps?.length === 0 && (
          <EmptyState icon="stopwatch-outline" message={t('plans.noSteps')} action={addStep} />
        )}
        {!!steps?.length && (
          <>
            <Headline figure={length} caption={`${size} · ${days}`}>
              <StartButton plan={plan} />
            </Headline>
            <SectionHeader title={t('plans.steps')}>
              <Button compact kind="plain" {...addStep} />
            </SectionHeader>
            <ReorderList
              items={steps}
              labelOf={(step) => step.drill.name}
              onReorder={(ids) => write((tx) => tx.reorder('planSteps', ids))}
              renderRow={(step) => (
                <Row
                  title={step.drill.name}
                  subtitle={t('drills.repCount', { count: step.drill.targetReps })}
                  controls={<Badge label={t('plans.minutesShort', { minutes: step.minutes })} />}
                  onPress={() => sheet.edit(step)}
                />
              )}
            />
          </>
        )}
      </Page>
      {sheet.open && <StepSheet plan={plan} step={sheet.item} onClose={sheet.close} />}
    </DetailScreen>
  );
}
