import { useTranslation } from 'react-i18next';
import { dateOf } from '../domain/days';

export interface Format {
  number(value: number): string;
  /** With a plus or a true minus sign: `+4,800`, `−9`. */
  signed(value: number): string;
  /** A `YYYY-MM-DD` day, or a moment's day. */
  day(day: string | number, options?: Intl.DateTimeFormatOptions): string;
  moment(moment: number): string;
}

const formats = new Map<string, Format>();

function formatFor(language: string): Format {
  const { format: number } = new Intl.NumberFormat(language);
  const day: Format['day'] = (when, options = { dateStyle: 'medium' }) =>
    (typeof when === 'string' ? dateOf(when) : new Date(when)).toLocaleString(language, options);
  return {
    number,
    signed: (value) => `${value > 0 ? '+' : ''}${number(value).replace('-', '−')}`,
    day,
    moment: (moment) => day(moment, { dateStyle: 'medium', timeStyle: 'short' }),
  };
}

/** Numbers and dates in the player's language. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const format = formats.get(language) ?? formatFor(language);
  formats.set(language, format);
  return format;
}
