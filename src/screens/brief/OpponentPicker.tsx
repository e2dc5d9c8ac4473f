import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useCharacters } from '../../context/games';
import { fold } from '../../domain/text';
import { go } from '../navigate';
import { NoMatch } from '../players/NoMatch';
import { PlayerRow } from '../players/PlayerRow';
import { ShowMore } from '../players/ShowMore';
import { usePlayers } from '../players/usePlayers';
import { Screen } from '../shared/Screen';

const FIRST_PLAYERS = 8;

/** Asks who the set is against: a player, or just a character. */
export function OpponentPicker({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { items: players, more } = usePlayers(gameId, search, FIRST_PLAYERS);
  const characters = useCharacters(gameId)?.filter(({ name }) => fold(name).includes(fold(search)));
  const nobody = players?.length === 0 && characters?.length === 0;

  return (
    <Screen title={t('brief.pick')}>
      {players && characters && (
        <Page>
          <SearchField label={t('players.search')} value={search} onChange={setSearch} />
          {players.length > 0 && (
            <>
              <SectionHeader title={t('brief.players')} />
              <RowCard>
                {players.map((player) => (
                  <PlayerRow
                    key={player.id}
                    player={player}
                    onPress={() => go('Brief', { profileId: player.id })}
                  />
                ))}
                {more && <ShowMore onPress={more} />}
              </RowCard>
            </>
          )}
          {characters.length > 0 && (
            <>
              <SectionHeader title={t('brief.characters')} />
              <ChipRow wrap>
                {characters.map(({ id, name }) => (
                  <Chip key={id} label={name} onPress={() => go('Brief', { characterId: id })} />
                ))}
              </ChipRow>
            </>
          )}
          {nobody && !!search && <NoMatch onClear={() => setSearch('')} />}
          {nobody && !search && (
            <EmptyState
              icon="clipboard-outline"
              message={t('brief.nobody')}
              action={{ label: t('sections.Players'), onPress: () => go('Players') }}
            />
          )}
        </Page>
      )}
    </Screen>
  );
}
