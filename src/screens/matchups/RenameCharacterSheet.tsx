import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useForm } from '../../context/useForm';
import type { Character } from '../../services/characters';
import { renameCharacter } from '../../services/roster';
import { FormSheet } from '../shared/FormSheet';

interface Props {
  character: Character;
  onClose: () => void;
}

export function RenameCharacterSheet({ character, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `character:${character.id}`,
    initial: { name: character.name },
    save: (tx, { name }) => renameCharacter(tx, character, name),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('roster.rename')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        label={t('common.name')}
        hint={t('roster.renameHint')}
        {...form.field('name')}
      />
    </FormSheet>
  );
}
