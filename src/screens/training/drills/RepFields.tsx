import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline } from '../../../components/Layout';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useIsCrowded } from '../../../components/textRoom';
import type { Reps } from '../../../domain/drills';
import { space } from '../../../styles/theme';

/** Reps and, if the player counted them, successes. Read them with `readReps`. */
export function RepFields(fields: Record<keyof Reps, Omit<TextFieldProps, 'label'>>): ReactElement {
  const { t } = useTranslation();
  const beside = !useIsCrowded();
  const Pair = beside ? Inline : Column;
  return (
    <Pair gap={space.gap}>
      <TextField grow={beside} mono inputMode="numeric" label={t('drills.reps')} {...fields.reps} />
      <TextField
        grow={beside}
        mono
        inputMode="numeric"
        label={t('drills.successes')}
        {...fields.successes}
      />
    </Pair>
  );
}
