import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { showToast } from '../../context/toasts';
import { useForm } from '../../context/useForm';
import { pasteRoster } from '../../services/roster';
import { FormSheet } from '../shared/FormSheet';

interface Props {
  gameId: string;
  onClose: () => void;
}

/** Adds one character, or a whole pasted roster. */
export function RosterSheet({ gameId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `roster:${gameId}`,
    initial: { names: '' },
    save: (tx, { names }) => pasteRoster(tx, gameId, names),
    onSaved: ({ length: count }) => {
      onClose();
      showToast(count > 0 ? t('roster.added', { count }) : t('roster.nothingNew'));
    },
  });
  return (
    <FormSheet title={t('roster.add')} saveLabel={t('common.add')} form={form} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        label={t('roster.names')}
        hint={t('roster.namesHint')}
        {...form.field('names')}
      />
    </FormSheet>
  );
}
