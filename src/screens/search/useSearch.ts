import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useActiveGame } from '../../context/games';
import { useList, useLive } from '../../context/live';
import {
  SEARCHED,
  searchEverything,
  type ResultGroup,
  type Search,
} from '../../services/search/searchEverything';

type Asked = Omit<Search, 'roster'>;

/** Which groups to search, and how far. */
export type Extent = Pick<Search, 'only' | 'limit'>;

export const EVERY_GROUP: Extent = { limit: 5 };

export interface Results extends Asked {
  groups: ResultGroup[];
}

/** The latest results. One search runs at a time, so fast typing skips the queries in between. */
export function useSearch({ query, ...rest }: Asked): Results | undefined {
  const game = useActiveGame();
  const roster = useList('characters', { where: { sameAs: null } });
  const [asked, setAsked] = useState(query);
  const search = { ...rest, query: asked, game };
  const results = useLive(
    ['search', search, roster?.map(({ name }) => name)],
    SEARCHED,
    async (db) => ({
      ...search,
      groups: await searchEverything(db, { ...search, roster: roster ?? [] }),
    }),
    { keepPrevious: true, enabled: useIsFocused() && !!roster && game !== undefined },
  );
  if (results?.query === asked && asked !== query) setAsked(query);
  return results;
}
