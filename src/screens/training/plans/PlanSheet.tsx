import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { TextField } from '../../../components/TextField';
import { useForm } from '../../../context/useForm';
import type { Plan } from '../../../services/plans';
import { go } from '../../navigate';
import { FormSheet } from '../../shared/FormSheet';
import { useWeekdays } from './useWeekdays';

interface Props {
  gameId: string;
  plan?: Plan;
  onClose: () => void;
}

/** Adds a plan and opens it for its steps or, given one, edits it. */
export function PlanSheet({ gameId, plan, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const week = useWeekdays();
  const form = useForm({
    draftKey: `plan:${plan?.id ?? gameId}`,
    initial: { name: plan?.name ?? '', weekdays: plan?.weekdays ?? [] },
    save: (tx, values) => tx.save('plans', plan?.id, { ...values, gameId }),
    onSaved: ({ id }) => {
      onClose();
      if (!plan) go('Training', { part: 'plans', id });
    },
  });
  const { weekdays } = form.values;
  const toggle = (day: number): void =>
    form.set({
      weekdays: weekdays.includes(day)
        ? weekdays.filter((kept) => kept !== day)
        : [...weekdays, day],
    });
  return (
    <FormSheet title={t(plan ? 'plans.edit' : 'plans.add')} form={form} onClose={onClose}>
      <TextField autoFocus={!plan} label={t('common.name')} {...form.field('name')} />
      <Field label={t('plans.weekdays')} hint={t('plans.weekdaysHint')}>
        <ChipRow wrap>
          {week.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={weekdays.includes(value)}
              onPress={() => toggle(value)}
            />
          ))}
        </ChipRow>
      </Field>
    </FormSheet>
  );
}
