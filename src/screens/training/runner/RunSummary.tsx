import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useWrite } from '../../../context/actions';
import { useList } from '../../../context/live';
import { offerUndo, showToast } from '../../../context/toasts';
import { useForm } from '../../../context/useForm';
import { useFormat } from '../../../context/useFormat';
import { dayOf } from '../../../domain/days';
import { endOf, oncePerDrill, type PlanRun } from '../../../domain/planRun';
import { reportUnder } from '../../../domain/reportUnder';
import { logIfAny } from '../../../services/drills';
import { runKey, type Plan } from '../../../services/plans';
import { goBack } from '../../navigate';
import { FormNotices } from '../../shared/FormSheet';
import { RepFields } from '../drills/RepFields';
import { Headline } from '../Headline';
import { Stage } from '../Stage';
import { useRunControls } from './useRunControls';

const fieldsOf = (drillId: string): { reps: string; successes: string } => ({
  reps: `reps:${drillId}`,
  successes: `successes:${drillId}`,
});

/** The end of a run: a line for each drill's reps, starting from those counted along the way. */
export function RunSummary({ plan, run }: { plan: Plan; run: PlanRun }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const { back } = useRunControls(plan.id, run.steps.length);
  const key = runKey(plan.id);
  const date = dayOf(endOf(run));
  const drills = useList('drills', { where: { id: run.steps.map((step) => step.drillId) } });
  const practised = oncePerDrill(run.steps).flatMap(
    ({ drillId }) => drills?.find(({ id }) => id === drillId) ?? [],
  );

  const form = useForm<Record<string, string>, number>({
    draftKey: key,
    initial: Object.fromEntries(
      practised.flatMap(({ id }) => [
        [fieldsOf(id).reps, String(run.reps[id] ?? '')],
        [fieldsOf(id).successes, ''],
      ]),
    ),
    save: async (tx, values) => {
      let total = 0;
      for (const drill of practised) {
        const names = fieldsOf(drill.id);
        const typed = { reps: values[names.reps] ?? '', successes: values[names.successes] ?? '' };
        total += await logIfAny(tx, drill, date, typed).catch(reportUnder(names));
      }
      await tx.setLocal(key, null);
      return total;
    },
    onSaved: (count) => {
      showToast(count > 0 ? t('planRun.logged', { count }) : t('planRun.left'));
      goBack();
    },
  });

  const leave = (): void =>
    write((tx) => tx.setLocal(key, null), {
      once: 'leave',
      onDone: () => {
        offerUndo(t('planRun.left'), () => write((tx) => tx.setLocal(key, run)));
        form.discard();
        goBack();
      },
    });

  if (!drills) return null;
  return (
    <Stage>
      <Headline
        verdict={{ icon: 'checkmark-done', tone: 'good', title: t('planRun.doneTitle') }}
        caption={t('planRun.doneMessage', { day: format.day(date) })}
      />
      <FormNotices form={form} />
      {practised.map(({ id, name }) => (
        <Card key={id} role="group" aria-label={name}>
          <Text variant="strong">{name}</Text>
          <RepFields
            reps={form.field(fieldsOf(id).reps)}
            successes={form.field(fieldsOf(id).successes)}
          />
        </Card>
      ))}
      <Button label={t('drills.logReps')} onPress={form.submit} />
      <Inline wrap gap={0}>
        <Button grow kind="plain" label={t('planRun.previous')} onPress={back} />
        <Button grow kind="plain" label={t('planRun.leave')} onPress={leave} />
      </Inline>
    </Stage>
  );
}
