import type { Query, QueryClient } from '@tanstack/react-query';
import type { Store } from '../services/database/store';
import type { Topic } from '../services/database/transaction';

/** Reads again what is on screen and forgets the rest, so that no screen opens on old data. */
async function refresh(client: QueryClient, changed: ReadonlySet<Topic>): Promise<void> {
  const predicate = (query: Query): boolean =>
    ((query.meta?.topics ?? []) as Topic[]).some((topic) => changed.has(topic));
  const unwatched = {
    predicate: (query: Query) => predicate(query) && query.getObserversCount() === 0,
  };
  client.removeQueries(unwatched);
  await client.cancelQueries({ predicate });
  // A form that closes on this very save has let go of its reads by now.
  client.removeQueries(unwatched);
  await client.invalidateQueries({ predicate });
}

/** Has live queries follow the store's writes. */
export function keepCurrent(client: QueryClient, store: Store): void {
  store.subscribe((changed) => void refresh(client, changed));
}
