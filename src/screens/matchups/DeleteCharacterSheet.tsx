import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useWrite } from '../../context/actions';
import { offerUndo } from '../../context/toasts';
import type { Character } from '../../services/characters';
import { goBack } from '../navigate';

interface Props {
  character: Character;
  onClose: () => void;
}

/** The game, ranks and players keep the name, so a restored main is the main again. */
export function DeleteCharacterSheet({ character, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const undo = (): void => write((tx) => tx.restore('characters', character.id));
  const remove = (): void =>
    write((tx) => tx.remove('characters', character.id), {
      once: 'delete',
      onDone: () => {
        offerUndo(t('common.deleted', { kind: character.name }), undo);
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
