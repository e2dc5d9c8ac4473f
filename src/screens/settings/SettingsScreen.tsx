import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { showShortcuts, useDesktop } from '../../context/desktop';
import { THEME_CHOICES, usePreferences } from '../../context/preferences';
import { reloadIntoNewVersion } from '../../platform/webApp';
import { useIsWide } from '../../styles/useTheme';
import { AccountSection } from '../account/AccountSection';
import { DataSection } from '../data/DataSection';
import { AboutSection } from '../pro/AboutSection';
import { ProSection } from '../pro/ProSection';
import { Screen } from '../shared/Screen';
import { LanguageChoice } from './LanguageChoice';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  const newVersion = useDesktop((desktop) => desktop.newVersion);
  const wide = useIsWide();
  return (
    <Screen anyGame title={t('sections.Settings')}>
      <Page>
        {newVersion && (
          <Banner icon="sparkles" message={t('desktop.newVersion')}>
            <Button
              compact
              kind="plain"
              label={t('desktop.reload')}
              onPress={reloadIntoNewVersion}
            />
          </Banner>
        )}
        <AccountSection />
        <ProSection />
        <SectionHeader title={t('settings.display')} />
        <Card>
          <Field label={t('settings.theme')}>
            <ChipChoice
              wrap
              options={THEME_CHOICES.map((value) => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={theme}
              onChange={(chosen) => usePreferences.setState({ theme: chosen })}
            />
          </Field>
          <Field label={t('settings.language')}>
            <LanguageChoice />
          </Field>
        </Card>
        {Platform.OS === 'web' && wide && (
          <RowCard>
            <Row
              icon="keypad-outline"
              tone="purple"
              title={t('desktop.shortcuts')}
              onPress={() => showShortcuts(true)}
            />
          </RowCard>
        )}
        <DataSection />
        <AboutSection />
      </Page>
    </Screen>
  );
}
