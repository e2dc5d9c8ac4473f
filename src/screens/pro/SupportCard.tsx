import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { SUPPORT_EMAIL } from '../../config/publisher';
import { showError } from '../../context/toasts';

export function SupportCard(): ReactElement | null {
  const { t } = useTranslation();
  if (!SUPPORT_EMAIL) return null;
  return (
    <RowCard>
      <Row
        icon="mail-outline"
        title={t('about.contact')}
        subtitle={SUPPORT_EMAIL}
        onPress={() => openURL(`mailto:${SUPPORT_EMAIL}`).catch(showError)}
      />
    </RowCard>
  );
}
