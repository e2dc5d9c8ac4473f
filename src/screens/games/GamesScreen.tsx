import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDelete } from '../../context/actions';
import { useActiveGame, useGames } from '../../context/games';
import type { Game } from '../../services/games';
import { MergeGamesOffer } from '../account/MergeGamesOffer';
import { Screen } from '../shared/Screen';
import { useEditing } from '../shared/useEditing';
import { FirstGamePrompt } from '../shared/WithGame';
import { GameCard } from './GameCard';
import { GameSheet } from './GameSheet';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  const games = useGames();
  const active = useActiveGame();
  const remove = useDelete();
  const sheet = useEditing(games);
  const [deleting, setDeleting] = useState<Game | null>(null);

  return (
    <Screen
      anyGame
      title={t('sections.Games')}
      actions={[{ icon: 'add', label: t('games.add'), onPress: sheet.add }]}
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
            onEdit={() => sheet.edit(game)}
            onDelete={() => setDeleting(game)}
          />
        )}
      />
      {sheet.open && <GameSheet game={sheet.item} onClose={sheet.close} />}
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
