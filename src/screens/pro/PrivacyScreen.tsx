import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage } from './LegalPage';

const SECTIONS = ['device', 'account', 'sync', 'purchases', 'connections', 'deleting'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegalPage
      icon="shield-checkmark-outline"
      title={t('legal.privacy.title')}
      summary={t('legal.privacy.summary')}
      sections={SECTIONS.map((name) => ({
        title: t(`legal.privacy.${name}.title`),
        text: t(`legal.privacy.${name}.text`),
      }))}
    />
  );
}
