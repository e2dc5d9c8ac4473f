import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDelete } from '../../context/actions';
import { useActiveGame, useGames } from '../../context/games';
import type { Game } from '../../services/games';
import { MergeGamesOffer } from '../account/MergeGamesOffer';
import { Screen } from '../shared/Screen';
import { FirstGamePrompt } from '../shared/WithGame';
import { GameCard } from './GameCard';
import { GameSheet } from './GameSheet';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  const games = useGames();
  const active = useActiveGame();
  const remove = useDelete();
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const [deleting, setDeleting] = useState<Game | null>(null);

  return (
    <Screen
      anyGame
      title={t('sections.Games')}
      actions={[{ icon: 'add', label: t('games.add'), onPress: () => setEditing({}) }]}
    >
      <CardList
        separate
        items={games}
        empty={<FirstGamePrompt />}
        footer={<MergeGamesOffer />}
        renderRow={(game) => (
          <GameCard
            game={game}
            active={game.id === active?.id}
            onEdit={() => setEditing(game)}
            onDelete={() => setDeleting(game)}
          />
        )}
      />
      {editing && (
        <GameSheet
          game={games?.find(({ id }) => id === editing.id)}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          title={t('games.deleteTitle', { name: deleting.name })}
          message={t('games.deleteMessage')}
          confirm={{
            label: t('common.delete'),
            onPress: () => remove('games', deleting.id, () => setDeleting(null)),
          }}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
