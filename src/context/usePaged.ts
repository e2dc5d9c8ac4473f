import { useState } from 'react';
import type { Reader } from '../services/database/reader';
import type { Topic } from '../services/database/transaction';
import { useLive } from './live';

export interface Paged<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  /** Reads further. Undefined once there is nothing more. */
  more?: () => void;
}

/** A live list that starts with one page, so that it opens as fast however long it is. */
export function usePaged<Item>(
  key: readonly unknown[],
  topics: readonly Topic[],
  read: (db: Reader, limit: number) => Promise<Item[]>,
  firstPage = 30,
): Paged<Item> {
  const [limit, setLimit] = useState(firstPage);
  const page = useLive(
    [...key, limit],
    topics,
    async (db) => {
      const found = await read(db, limit + 1);
      return { items: found.slice(0, limit), hasMore: found.length > limit };
    },
    { keepPrevious: true },
  );
  return {
    items: page?.items,
    more: page?.hasMore ? () => setLimit(page.items.length * 3) : undefined,
  };
}
