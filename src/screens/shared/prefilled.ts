import type { Origin } from '../../domain/records';

/** What a sheet takes when another screen can open it with text already filled in. */
export interface PrefilledProps<Field extends string> {
  gameId: string;
  prefill?: Partial<Record<Field, string>>;
  origin?: Origin | null;
  onClose: () => void;
}

/**
 * Names a new record's draft by its source, so that text begun from one never covers another's.
 * The name ends in its parent's or game's id, by which it is erased along with them.
 */
export function newDraftName(
  { gameId, prefill, origin }: PrefilledProps<never>,
  parentId?: string | null,
): string {
  return `new:${JSON.stringify([origin, prefill])}:${parentId ?? gameId}`;
}
