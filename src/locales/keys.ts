import type { ParseKeys } from 'i18next';
import type en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The key of a translated string. A misspelt one fails the type check. */
export type MessageKey = ParseKeys;
