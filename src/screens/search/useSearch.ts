import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useActiveGame } from '../../context/games';
import { useLive } from '../../context/live';
import {
  SEARCHED,
  searchEverything,
  type ResultGroup,
  type Search,
} from '../../services/search/searchEverything';

export interface Results extends Search {
  groups: ResultGroup[];
}

/** The latest results. One search runs at a time, so fast typing skips the queries in between. */
export function useSearch({ query, ...rest }: Search): Results | undefined {
  const game = useActiveGame();
  const [asked, setAsked] = useState(query);
  const search = { ...rest, query: asked, game };
  const results = useLive(
    ['search', search],
    SEARCHED,
    async (db) => ({ ...search, groups: await searchEverything(db, search) }),
    { keepPrevious: true, enabled: useIsFocused() },
  );
  if (results?.query === asked && asked !== query) setAsked(query);
  return results;
}
