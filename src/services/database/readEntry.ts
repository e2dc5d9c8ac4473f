import * as v from 'valibot';
import { RECORD_TYPES, type AnyFields, type RecordType } from '../../domain/records';
import { flag, id, moment } from '../../domain/records/fields';
import { validate } from '../../domain/records/validate';
import { InvalidFields } from '../../domain/refusal';
import type { Entry } from './rows';

const Candidate = v.object({
  type: v.picklist(RECORD_TYPES),
  id,
  createdAt: moment,
  updatedAt: moment,
  deleted: v.boolean(),
  deletedWithParent: flag,
  fields: v.optional(v.unknown()),
  fingerprint: v.fallback(v.optional(v.string()), undefined),
});

function soundFields(type: RecordType, fields: unknown): AnyFields | null {
  if (typeof fields !== 'object' || fields === null) return null;
  try {
    return validate(type, fields);
  } catch (error) {
    if (error instanceof InvalidFields) return null;
    throw error;
  }
}

/** Checks an entry from outside; null if it is not sound. A tombstone needs only its envelope. */
export function readEntry(candidate: unknown): Entry | null {
  const { success, output } = v.safeParse(Candidate, candidate);
  if (!success) return null;
  const fields = soundFields(output.type, output.fields);
  if (!fields && !output.deleted) return null;
  return { ...output, fields, deletedWithParent: output.deleted && output.deletedWithParent };
}
