import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useWrite } from '../../context/actions';
import { setActiveGame } from '../../context/games';
import { showToast } from '../../context/toasts';
import type { Game } from '../../services/games';
import { mergeGames } from '../../services/sync/mergeGames';

interface Props {
  /** The game that stays. */
  game: Game;
  onClose: () => void;
}

export function MergeGamesSheet({ game: { id, name }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const onDone = (): void => {
    setActiveGame(id);
    showToast(t('sync.merged', { name }));
    onClose();
  };
  return (
    <ConfirmSheet
      title={t('sync.mergeNamed', { name })}
      message={t('sync.mergeMessage')}
      confirm={{
        kind: 'primary',
        label: t('sync.merge'),
        onPress: () => write((tx) => mergeGames(tx, name), { once: 'merge', onDone }),
      }}
      onClose={onClose}
    />
  );
}
