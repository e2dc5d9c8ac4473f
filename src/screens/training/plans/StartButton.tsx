import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { useWrite } from '../../../context/actions';
import { useLocal } from '../../../context/live';
import { runKey, startPlan, type Plan } from '../../../services/plans';
import { go } from '../../navigate';

interface Props extends Pick<ButtonProps, 'compact' | 'kind' | 'disabled'> {
  plan: Plan;
}

/** Starts a plan and opens the runner, or returns to the run that is under way. */
export function StartButton({ plan, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const { id, name } = plan;
  const verb = useLocal(runKey(id)) ? 'resume' : 'start';
  const start = (): void =>
    write((tx) => startPlan(tx, id, Date.now()), { onDone: () => go('PlanRun', { id }) });
  return (
    <Button
      {...look}
      icon="play"
      label={t(`training.${verb}`)}
      aria-label={t(`training.${verb}Named`, { name })}
      onPress={start}
    />
  );
}
