import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { useForm } from '../../../context/useForm';
import { useToday } from '../../../context/useToday';
import { readReps } from '../../../domain/drills';
import type { Drill, DrillLog } from '../../../services/drills';
import { FormSheet } from '../../shared/FormSheet';
import { RepFields } from './RepFields';

interface Props {
  drill: Drill;
  log?: DrillLog;
  onClose: () => void;
}

/** Logs reps for any day or, given an entry, corrects it. */
export function LogSheet({ drill, log, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id: drillId, gameId } = drill;
  const form = useForm({
    draftKey: `drillLog:${log?.id ?? drillId}`,
    initial: {
      date: log?.date ?? today,
      reps: String(log?.reps ?? ''),
      successes: String(log?.successes ?? ''),
    },
    save: (tx, { date, ...typed }) =>
      tx.save('drillLogs', log?.id, { gameId, drillId, date, ...readReps(typed) }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(log ? 'drills.editLog' : 'drills.logReps')}
      form={form}
      deletes={['drillLogs', log?.id]}
      onClose={onClose}
    >
      <RepFields
        reps={{ ...form.field('reps'), autoFocus: !log }}
        successes={form.field('successes')}
      />
      <DateField label={t('common.date')} {...form.field('date')} />
    </FormSheet>
  );
}
