import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '../../config/languages';
import { usePreferences } from '../../context/preferences';
import { showError } from '../../context/toasts';
import { speak } from '../../services/language';

function choose(language: Language | null): void {
  speak(language).then(() => usePreferences.setState({ language }), showError);
}

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const options = [
    { value: null, label: t('settings.deviceLanguage') },
    ...LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value] })),
  ];
  return <ChipChoice wrap options={options} value={language} onChange={choose} />;
}
