import type { Language } from '../config/languages';

const FILES: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./en.json'),
  ja: () => import('./ja.json'),
  ko: () => import('./ko.json'),
  'zh-Hans': () => import('./zh-Hans.json'),
  es: () => import('./es.json'),
  'pt-BR': () => import('./pt-BR.json'),
  fr: () => import('./fr.json'),
  de: () => import('./de.json'),
};

/** Loads one language's strings. On the web each is a download of its own. */
export async function loadStrings(language: Language): Promise<object> {
  return (await FILES[language]()).default;
}
