import { useTranslation } from 'react-i18next';
import { totalMinutes } from '../../../domain/planRun';
import type { Plan, Step } from '../../../services/plans';
import { useWeekdays } from './useWeekdays';

/** A plan's length, size and days, in words. */
export function usePlanFacts(
  plan: Plan,
  steps: readonly Step[] = [],
): Record<'length' | 'size' | 'days', string> {
  const { t } = useTranslation();
  const days = useWeekdays().filter(({ value }) => plan.weekdays.includes(value));
  return {
    length: t('plans.minutesShort', { minutes: totalMinutes(steps) }),
    size: t('plans.stepCount', { count: steps.length }),
    days: days.length % 7 === 0 ? t('plans.everyDay') : days.map((day) => day.label).join(' '),
  };
}
