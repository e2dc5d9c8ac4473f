import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of a moment, as `YYYY-MM-DD`. */
export function dayOf(moment: Date | number): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Local midnight at the start of a `YYYY-MM-DD` day. */
export function dateOf(day: string): Date {
  return parseISO(day);
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(dateOf(text).getTime());
}
