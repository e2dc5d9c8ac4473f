import { InvalidFields } from './refusal';

/** Seconds as a player shows them: `1:23`, `1:04:00`. */
export function formatTimecode(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const pad = (part: number): string => String(part).padStart(2, '0');
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

const CLOCK = /^(?:(\d{1,3})[:.](?=\d\d[:.]))?(\d{1,4})[:.]([0-5]\d)$/;
const UNITS = /^(?:(\d{1,3})h)?(?:(\d{1,5})m)?(?:(\d{1,7})s?)?$/;

/** Reads `1:23`, `1:04:00`, `83` or `1h2m3s` as seconds. Anything else is null. */
export function readTimecode(text: string): number | null {
  const plain = text.normalize('NFKC').trim().toLowerCase();
  const clock = CLOCK.exec(plain);
  const [written, hours = 0, minutes = 0, seconds = 0] = clock ?? UNITS.exec(plain) ?? [];
  if (!written || (clock?.[1] && Number(minutes) > 59)) return null;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** The seconds typed in a form field. Other text is refused under that field's name. */
export function requireTimecode(text: string, field: string): number {
  const seconds = readTimecode(text);
  if (seconds === null) throw new InvalidFields({ [field]: { key: 'replay.badTime' } });
  return seconds;
}
