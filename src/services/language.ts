import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGE_CODES, type Language } from '../config/languages';
import { loadStrings } from '../locales';
import '../platform/pluralRules';

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  resources: {},
  fallbackLng: false,
  // React already treats every value as text.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** The first of the device's languages that the app speaks. */
function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGE_CODES.filter((code) => code.split('-')[0] === languageCode),
  );
  return spoken[0] ?? 'en';
}

let latest: Language | undefined;

/** Loads a language and switches to it. Null follows the device. */
export async function speak(choice: Language | null): Promise<void> {
  const language = (latest = choice ?? deviceLanguage());
  i18n.addResourceBundle(language, 'translation', await loadStrings(language));
  if (language === latest) await i18n.changeLanguage(language);
}
