import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../context/workspace';
import { go } from '../navigate';
import { SupportCard } from './SupportCard';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { version } = useServices().pro;
  return (
    <>
      <SectionHeader title={t('about.title')}>
        <Text variant="small" tone="muted">
          {t('about.version', { version })}
        </Text>
      </SectionHeader>
      <RowCard>
        <Row
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => go('Terms')}
        />
        <Row
          icon="shield-checkmark-outline"
          title={t('legal.privacy.title')}
          onPress={() => go('Privacy')}
        />
      </RowCard>
      <SupportCard />
    </>
  );
}
