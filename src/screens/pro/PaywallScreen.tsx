import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Column, Inline } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { space } from '../../styles/theme';
import { go } from '../navigate';
import { Screen } from '../shared/Screen';
import { PaywallHero } from './PaywallHero';
import { PlanCard } from './PlanCard';

const BENEFITS = [
  { name: 'sync', icon: 'sync-outline', tone: 'cyan' },
  { name: 'copy', icon: 'cloud-done-outline', tone: 'purple' },
  { name: 'keep', icon: 'lock-open-outline', tone: 'orange' },
] as const;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('pro.title')}>
      <Page>
        <PaywallHero />
        <Inline wrap gap={space.gap} style={styles.halves}>
          <Column style={styles.half}>
            <PlanCard />
          </Column>
          <Column style={styles.half}>
            <Banner tone="good" icon="checkmark-circle" message={t('pro.free')} />
            <RowCard>
              {BENEFITS.map(({ name, ...look }) => (
                <Row
                  key={name}
                  title={t(`pro.benefits.${name}.title`)}
                  subtitle={t(`pro.benefits.${name}.text`)}
                  {...look}
                />
              ))}
            </RowCard>
          </Column>
        </Inline>
        <Inline wrap gap={0} style={styles.links}>
          <Button compact kind="plain" label={t('legal.terms.title')} onPress={() => go('Terms')} />
          <Button
            compact
            kind="plain"
            label={t('legal.privacy.title')}
            onPress={() => go('Privacy')}
          />
        </Inline>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  links: { justifyContent: 'center' },
});
