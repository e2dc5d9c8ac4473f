import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { useForm } from '../../../context/useForm';
import { readWholeNumber } from '../../../domain/text';
import { NOTHING_PICKED, pickOf } from '../../../services/picks';
import { saveStep, type Plan, type Step } from '../../../services/plans';
import { FormSheet } from '../../shared/FormSheet';
import { PickField } from '../../shared/PickField';

const USUAL_MINUTES = 5;

interface Props {
  plan: Plan;
  step?: Step;
  onClose: () => void;
}

/** Adds a step to a plan or, given one, edits it. */
export function StepSheet({ plan, step, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `planStep:${step?.id ?? plan.id}`,
    initial: {
      drill: step ? pickOf('drills', step.drill) : NOTHING_PICKED,
      minutes: String(step?.minutes ?? USUAL_MINUTES),
    },
    save: (tx, { drill, minutes }) =>
      saveStep(tx, plan, step?.id, { drill, minutes: readWholeNumber(minutes) ?? NaN }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(step ? 'plans.editStep' : 'plans.addStep')}
      form={form}
      deletes={['planSteps', step?.id]}
      onClose={onClose}
    >
      <PickField
        type="drills"
        gameId={plan.gameId}
        label={t('kinds.drills')}
        placeholder={t('training.pickOrName')}
        {...form.field('drill')}
      />
      <TextField mono inputMode="numeric" label={t('plans.minutes')} {...form.field('minutes')} />
    </FormSheet>
  );
}
