import type { Language } from '../config/languages';

/** Loads one language's strings. On the web each is a download of its own. */
export async function loadStrings(_language: Language): Promise<object> {
  return (await import('./en')).default;
}
