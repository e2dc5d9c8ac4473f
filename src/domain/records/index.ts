import type * as v from 'valibot';
import type { Declaration } from './declare';
import { frameRecords } from './frames';
import { gameRecords } from './games';
import { noteRecords } from './notes';
import { playerRecords } from './players';
import { punishRecords } from './punishes';
import { studyRecords } from './study';
import { trainingRecords } from './training';

const declarations = {
  ...gameRecords,
  ...playerRecords,
  ...noteRecords,
  ...studyRecords,
  ...trainingRecords,
  ...frameRecords,
  ...punishRecords,
};

/** A record type's name, which is also its cloud collection. */
export type RecordType = keyof typeof declarations;

/** Every record type, parents before their children. */
export const RECORD_TYPES = Object.keys(declarations) as RecordType[];

export const declarationOf = (type: RecordType): Declaration =>
  declarations[type] as unknown as Declaration;

/** What every record carries. Times are whole milliseconds. */
export interface Envelope {
  id: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  /** Deleted only because a parent is, and so restored along with it. */
  deletedWithParent: boolean;
}

type Schemas = { [T in RecordType]: (typeof declarations)[T]['schema'] };
type AllFields = { [T in RecordType]: v.InferOutput<Schemas[T]> };
type AllInputs = { [T in RecordType]: v.InferInput<Schemas[T]> };

export type Fields<T extends RecordType> = AllFields[T];
/** The fields to create a record from; those with defaults may be left out. */
export type NewFields<T extends RecordType> = AllInputs[T];
export type Saved<T extends RecordType> = Envelope & Fields<T>;

/** The fields of a record whose type is not known until run time. */
export type AnyFields = Record<string, unknown>;

/** The replay second that a record was made from. */
export type Origin = NonNullable<Fields<'techs'>['origin']>;

/** A record's non-empty words, in declared order. The first serves as its title. */
export function wordsOf(type: RecordType, fields: object): string[] {
  return (declarationOf(type).text ?? [])
    .flatMap((name) => (fields as AnyFields)[name])
    .filter((value): value is string => typeof value === 'string' && value !== '');
}
