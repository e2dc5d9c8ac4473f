import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage } from './LegalPage';

const SECTIONS = ['content', 'subscription', 'cancelling', 'ending', 'games', 'warranty'] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegalPage
      icon="document-text-outline"
      title={t('legal.terms.title')}
      summary={t('legal.terms.summary')}
      sections={SECTIONS.map((name) => ({
        title: t(`legal.terms.${name}.title`),
        text: t(`legal.terms.${name}.text`),
      }))}
    />
  );
}
