import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { usePageScroll } from '../../../components/Page';
import { findMoves } from '../../../domain/frames/findMoves';
import type { Move } from '../../../domain/frames/move';
import { safetyOf } from '../../../domain/frames/safety';
import { sortMoves, type Sorting } from '../../../domain/frames/sortMoves';
import type { Game } from '../../../services/games';
import { useTableLayout } from './columnStyles';
import { MoveLine } from './MoveLine';
import { TableFilters, type Filters } from './TableFilters';
import { TableHead } from './TableHead';

const NO_FILTERS: Filters = { query: '', safety: null };
/** The column headings are the list's first item, so that they can stick while the filters scroll away. */
const HEAD = 'head';
const STICKY = [1];

type Item = Move | typeof HEAD;

interface Props {
  game: Game;
  characterId: string;
  /** Undefined while loading. */
  moves: readonly Move[] | undefined;
}

export const MoveTable = memo(function MoveTable({
  game,
  characterId,
  moves,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { safeLimit } = game;
  const layout = useTableLayout();
  const list = useRef<FlatList<Item>>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sorting, setSorting] = useState<Sorting | null>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [characterId, sorting],
  );

  const items = useMemo((): Item[] => {
    const found = findMoves(moves ?? [], filters.query).filter(
      ({ onBlock }) => !filters.safety || safetyOf(onBlock, safeLimit) === filters.safety,
    );
    return found.length === 0 ? [] : [HEAD, ...(sorting ? sortMoves(found, sorting) : found)];
  }, [moves, filters, sorting, safeLimit]);

  return (
    <FlatList
      {...usePageScroll(true)}
      ref={list}
      data={items}
      keyExtractor={(item) => (item === HEAD ? item : item.id)}
      initialNumToRender={11}
      windowSize={5}
      keyboardDismissMode="interactive"
      removeClippedSubviews={false}
      stickyHeaderIndices={items.length > 0 ? STICKY : undefined}
      ListHeaderComponent={<TableFilters game={game} filters={filters} onChange={setFilters} />}
      ListEmptyComponent={
        moves && (
          <EmptyState
            icon="search"
            tone="muted"
            message={t('frames.noMatch')}
            action={{ label: t('frames.showAll'), onPress: () => setFilters(NO_FILTERS) }}
          />
        )
      }
      renderItem={({ item, index }) =>
        item === HEAD ? (
          <TableHead layout={layout} sorting={sorting} onSort={setSorting} />
        ) : (
          <MoveLine
            move={item}
            safeLimit={safeLimit}
            layout={layout}
            last={index === items.length - 1}
          />
        )
      }
    />
  );
});
