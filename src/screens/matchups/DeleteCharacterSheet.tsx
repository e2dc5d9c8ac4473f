import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useWrite } from '../../context/actions';
import { offerUndo } from '../../context/toasts';
import type { Character } from '../../services/characters';
import { deleteCharacter } from '../../services/roster';
import { goBack } from '../navigate';

interface Props {
  character: Character;
  onClose: () => void;
}

export function DeleteCharacterSheet({ character, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const remove = (): void =>
    write((tx) => deleteCharacter(tx, character), {
      once: 'delete',
      onDone: (undo) => {
        offerUndo(t('common.deleted', { kind: character.name }), () => write(undo));
        goBack();
      },
    });
  return (
    <ConfirmSheet
      title={t('games.deleteTitle', { name: character.name })}
      message={t('roster.deleteMessage')}
      confirm={{ label: t('common.delete'), onPress: remove }}
      onClose={onClose}
    />
  );
}
