import type { Origin } from '../../domain/records';

/** What a sheet takes when another screen can open it with text already filled in. */
export interface PrefilledProps<Field extends string> {
  gameId: string;
  prefill?: Partial<Record<Field, string>>;
  origin?: Origin | null;
  onClose: () => void;
}

/** Names a new record's draft by its source, so that text begun from one never covers another's. */
export function newDraftName({ gameId, prefill, origin }: PrefilledProps<string>): string {
  return `new:${JSON.stringify([gameId, origin, prefill])}`;
}
