import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Page } from '../../components/Page';
import { SectionHeader } from '../../components/SectionHeader';
import { THEME_CHOICES, usePreferences } from '../../context/preferences';
import { AccountSection } from '../account/AccountSection';
import { AboutSection } from '../pro/AboutSection';
import { ProSection } from '../pro/ProSection';
import { Screen } from '../shared/Screen';
import { LanguageChoice } from './LanguageChoice';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <Screen anyGame title={t('sections.Settings')}>
      <Page>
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
        <AboutSection />
      </Page>
    </Screen>
  );
}
