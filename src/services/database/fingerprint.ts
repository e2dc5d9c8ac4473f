import { v5 as digest } from 'uuid';
import { wordsOf } from '../../domain/records';
import type { Entry } from './rows';

/** 32 bits that tell one version's words from another's. Undefined if it has no words. */
export function fingerprintOf({ id, type, fields }: Entry): string | undefined {
  const words = wordsOf(type, fields ?? {});
  if (words.length === 0) return undefined;
  return digest(JSON.stringify([id, words]), digest.URL).slice(0, 8);
}

/** Whether a version has words other than the ones that were erased to make this tombstone. */
export function hasUnseenWords(version: Entry, erased: Entry): boolean {
  const fingerprint = fingerprintOf(version);
  return !!fingerprint && fingerprint !== erased.fingerprint;
}
