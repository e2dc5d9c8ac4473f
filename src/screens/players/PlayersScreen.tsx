import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import type { Game } from '../../services/games';
import { go, useParams } from '../navigate';
import { SplitScreen } from '../shared/SplitScreen';
import { WithGame } from '../shared/WithGame';
import { WithRecord } from '../shared/WithRecord';
import { NoMatch } from './NoMatch';
import { PlayerRow } from './PlayerRow';
import { PlayerScreen } from './PlayerScreen';
import { ProfileSheet } from './ProfileSheet';
import { usePlayers } from './usePlayers';

function GamePlayers({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Players'>();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const { items, more } = usePlayers(game.id, search);
  const anyone = !!usePlayers(game.id, '').items?.length;
  const add = { icon: 'add', label: t('players.add'), onPress: () => setAdding(true) } as const;

  return (
    <>
      <SplitScreen
        title={t('sections.Players')}
        actions={anyone ? [add] : []}
        detail={
          id ? (
            <WithRecord type="playerProfiles" id={id}>
              {(player) => <PlayerScreen game={game} player={player} />}
            </WithRecord>
          ) : null
        }
        placeholder={
          anyone && <EmptyState icon="trophy-outline" tone="orange" message={t('players.choose')} />
        }
      >
        <CardList
          items={items}
          onEndReached={more}
          header={
            anyone && (
              <SearchField label={t('players.search')} value={search} onChange={setSearch} />
            )
          }
          empty={
            anyone ? (
              <NoMatch onClear={() => setSearch('')} />
            ) : (
              <EmptyState
                icon="trophy-outline"
                tone="orange"
                message={t('players.empty')}
                action={add}
              />
            )
          }
          renderRow={(player) => (
            <PlayerRow
              player={player}
              selected={player.id === id}
              onPress={() => go('Players', { id: player.id })}
            />
          )}
        />
      </SplitScreen>
      {adding && <ProfileSheet gameId={game.id} onClose={() => setAdding(false)} />}
    </>
  );
}

export function PlayersScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithGame title={t('sections.Players')}>{(game) => <GamePlayers game={game} />}</WithGame>;
}
