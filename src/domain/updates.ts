import { compare, validate } from 'compare-versions';
import * as v from 'valibot';
import type { AppVersions } from '../../functions/src/contract';

export interface Update {
  version: string;
  required: boolean;
}

const Version = v.pipe(v.string(), v.maxLength(40), v.check(validate));
const Published: v.GenericSchema<AppVersions> = v.object({ minimum: Version, latest: Version });

/** The update that the server's answer calls for. An answer that makes no sense calls for none. */
export function updateFor(installed: string, answer: unknown): Update | null {
  if (!v.is(Published, answer) || !v.is(Version, installed)) return null;
  const { minimum, latest } = answer;
  // A minimum above the latest would lock everyone out, with nothing to update to.
  if (compare(minimum, latest, '>') || compare(installed, latest, '>=')) return null;
  return { version: latest, required: compare(installed, minimum, '<') };
}
