import * as v from 'valibot';
import { isDay } from '../days';

/** A field that must be given. */
export type Given<T> = v.GenericSchema<T, T>;
/** A field that takes a default when left out. */
export type Defaulted<T> = v.OptionalSchema<Given<T>, () => T>;

export const withDefault = <T>(schema: Given<T>, value: T): Defaulted<T> =>
  v.optional(schema, () => value);

/** Absent values are stored as null, so that clearing a field reaches other devices. */
export const orNull = <T>(schema: Given<T>): Defaulted<T | null> =>
  withDefault(v.nullable(schema), null);

export const id: Given<string> = v.pipe(v.string(), v.uuid());

export const day: Given<string> = v.pipe(v.string(), v.check(isDay));

export const requiredText = (max: number): Given<string> =>
  v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(max));

/** Free text, kept exactly as typed. */
export const text = (max: number): Defaulted<string> =>
  withDefault(v.pipe(v.string(), v.maxLength(max)), '');

export const whole = (min: number, max: number): Given<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** Whole milliseconds since 1970. */
export const moment = whole(0, 8.64e15);

export const flag = withDefault<boolean>(v.boolean(), false);

export const position = withDefault(whole(0, Number.MAX_SAFE_INTEGER), 0);

export const seconds = whole(0, 1_000_000);

export const oneOf = <const T extends string>(options: readonly T[]): Given<T> =>
  v.picklist(options);

export const listOf = <T>(item: Given<T>, max: number): Defaulted<T[]> =>
  v.optional<Given<T[]>, () => T[]>(v.pipe(v.array(item), v.maxLength(max)), () => []);

export const tags = listOf(requiredText(40), 20);

/** The replay second that a record was made from. */
export const origin = orNull(v.object({ replayId: id, timeSec: seconds }));
