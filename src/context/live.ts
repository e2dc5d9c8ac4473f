import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { RecordType, Saved } from '../domain/records';
import type { Query } from '../services/database/query';
import type { Reader } from '../services/database/reader';
import type { Topic } from '../services/database/transaction';
import { useStore } from './workspace';

interface LiveOptions {
  /** Shows the last answer while a new key loads, as a search box wants. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/**
 * Reads the workspace, and again whenever one of `topics` changes. Undefined while loading.
 * `key` names the read and everything it depends on; callers with the same key share one answer.
 */
export function useLive<Result>(
  key: readonly unknown[],
  topics: readonly Topic[],
  read: (db: Reader) => Promise<Result>,
  { keepPrevious, enabled }: LiveOptions = {},
): Result | undefined {
  const store = useStore();
  return useQuery<Result>({
    queryKey: ['live', ...key],
    queryFn: () => read(store),
    meta: { topics },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 30_000,
    retry: false,
    throwOnError: true,
  }).data;
}

export function useList<T extends RecordType>(
  type: T,
  query: Query<T> = {},
  options?: LiveOptions,
): Saved<T>[] | undefined {
  return useLive(['list', type, query], [type], (db) => db.list(type, query), options);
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
