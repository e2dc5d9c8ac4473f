import { keepPreviousData, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import type { RecordType, Saved } from '../domain/records';
import type { Query } from '../services/database/query';
import type { Reader } from '../services/database/reader';
import type { Topic } from '../services/database/transaction';
import { useStore, type Workspace } from './workspace';

interface LiveOptions {
  /** Shows the last answer while a new key loads, as a search box wants. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/** `key` names the read and everything it depends on; callers with the same key share one answer. */
export type LiveRead<Result> = [
  key: readonly unknown[],
  topics: readonly Topic[],
  read: (db: Reader) => Promise<Result>,
];

const queryOf = <Result>(
  db: Reader,
  [key, topics, read]: LiveRead<Result>,
): FetchQueryOptions<Result> => ({
  queryKey: ['live', ...key],
  queryFn: () => read(db),
  meta: { topics },
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 30_000,
  retry: false,
});

/** Reads before a screen asks, so that it is drawn whole the first time. */
export function readAhead<Result>(workspace: Workspace, read: LiveRead<Result>): Promise<Result> {
  return workspace.queries.fetchQuery(queryOf(workspace.store, read));
}

/** Reads the workspace, and again whenever one of `topics` changes. Undefined while loading. */
export function useLive<Result>(
  ...[key, topics, read, options]: [...LiveRead<Result>, options?: LiveOptions]
): Result | undefined {
  return useQuery<Result>({
    ...queryOf(useStore(), [key, topics, read]),
    enabled: options?.enabled,
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}

export const listRead = <T extends RecordType>(
  type: T,
  query: Query<T> = {},
): LiveRead<Saved<T>[]> => [['list', type, query], [type], (db) => db.list(type, query)];

export function useList<T extends RecordType>(
  type: T,
  query: Query<T> = {},
  options?: LiveOptions,
): Saved<T>[] | undefined {
  return useLive(...listRead(type, query), options);
}

/** One record: undefined while loading, null if it is missing or deleted. */
export function useRecord<T extends RecordType>(
  type: T,
  id: string | null | undefined,
): Saved<T> | null | undefined {
  const record = useLive(['record', type, id], [type], (db) => db.get(type, id ?? ''), {
    enabled: !!id,
  });
  return id ? record : null;
}

/** A value that stays on this device: undefined while loading, null if unset. */
export function useLocal<Value>(key: string): Value | null | undefined {
  return useLive(['local', key], [`local:${key}`], (db) => db.local<Value>(key));
}
