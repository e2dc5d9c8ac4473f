import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import type { Action } from '../../components/MenuSheet';
import { SearchField } from '../../components/SearchField';
import { useCharacters } from '../../context/games';
import { useLive } from '../../context/live';
import { usePaged } from '../../context/usePaged';
import type { Game } from '../../services/games';
import { findTechs } from '../../services/techs';
import { TechCard } from './TechCard';

interface Props {
  game: Game;
  openId?: string;
  add: Action;
}

export function TechList({ game: { id: gameId, notation }, openId, add }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const roster = useCharacters(gameId) ?? [];
  const characterId = roster.find(({ id }) => id === chosenId)?.id;
  const { items, more } = usePaged(['techs', gameId, search, characterId], ['techs'], (db, limit) =>
    findTechs(db, gameId, { search, characterId, limit }),
  );
  // Counting reads the whole library, so it waits until the first page is on screen.
  const counts = useLive(
    ['techCounts', gameId],
    ['techs'],
    (db) => db.totalsBy('techs', 'characterId', { where: { gameId } }),
    { enabled: !!items },
  );
  const characters = roster.filter(({ id }) => counts?.[id] || id === characterId);
  const hasTech = Object.keys(counts ?? {}).length > 0 || !!items?.length;
  const showAll = (): void => {
    setSearch('');
    setChosenId(undefined);
  };

  const filters = (
    <>
      <SearchField label={t('tech.search')} value={search} onChange={setSearch} />
      {characters.length > 0 && (
        <ChipChoice
          options={[
            { value: undefined, label: t('common.all') },
            ...characters.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={characterId}
          onChange={setChosenId}
        />
      )}
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      message={t('tech.noMatch')}
      action={{ kind: 'secondary', label: t('tech.showAll'), onPress: showAll }}
    />
  );
  return (
    <CardList
      separate
      items={items}
      initialNumToRender={6}
      onEndReached={more}
      header={hasTech && filters}
      empty={
        hasTech ? (
          noMatch
        ) : (
          <EmptyState icon="flash-outline" message={t('tech.empty')} action={add} />
        )
      }
      renderRow={(tech) => (
        <TechCard tech={tech} notation={notation} selected={tech.id === openId} />
      )}
    />
  );
}
