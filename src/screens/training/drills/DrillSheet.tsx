import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../context/toasts';
import { useForm } from '../../../context/useForm';
import { USUAL_TARGET_REPS } from '../../../domain/drills';
import type { Saved } from '../../../domain/records';
import { readWholeNumber } from '../../../domain/text';
import { go } from '../../navigate';
import { FormSheet } from '../../shared/FormSheet';
import { newDraftName, type PrefilledProps } from '../../shared/prefilled';

interface Props extends PrefilledProps<'name' | 'description'> {
  drill?: Saved<'drills'>;
}

/** Adds a drill or, given one, edits it. */
export function DrillSheet(props: Props): ReactElement {
  const { gameId, drill, prefill, origin, onClose } = props;
  const { t } = useTranslation();
  const { name = '', description = '' } = drill ?? prefill ?? {};
  const form = useForm({
    draftKey: `drill:${drill?.id ?? newDraftName(props)}`,
    initial: { name, description, targetReps: String(drill?.targetReps ?? USUAL_TARGET_REPS) },
    save: (tx, values) => {
      const targetReps = readWholeNumber(values.targetReps) ?? NaN;
      return tx.save('drills', drill?.id, { ...values, targetReps, gameId, origin });
    },
    onSaved: ({ id }) => {
      onClose();
      if (!prefill && !origin) return;
      const onPress = (): void => go('Training', { part: 'drills', id });
      showToast(t('drills.added'), { label: t('common.open'), onPress });
    },
  });
  return (
    <FormSheet title={t(drill ? 'drills.edit' : 'drills.add')} form={form} onClose={onClose}>
      <TextField autoFocus={!drill} label={t('common.name')} {...form.field('name')} />
      <TextField multiline label={t('drills.description')} {...form.field('description')} />
      <TextField
        mono
        inputMode="numeric"
        label={t('drills.target')}
        {...form.field('targetReps')}
      />
    </FormSheet>
  );
}
