import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { usePreferences } from '../../context/preferences';
import { SignInButton } from '../account/SignInButton';
import { useGameForm } from '../games/useGameForm';
import { LanguageChoice } from '../settings/LanguageChoice';
import { FormNotices } from '../shared/FormSheet';
import { CenteredPage } from '../shell/CenteredPage';

interface StepProps {
  onDone: () => void;
}

function LanguageStep({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPage title={t('onboarding.welcome')} message={t('onboarding.pitch')}>
      <Card>
        <Field label={t('settings.language')}>
          <LanguageChoice />
        </Field>
      </Card>
      <Button label={t('common.continue')} onPress={onDone} />
    </CenteredPage>
  );
}

function GameStep({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useGameForm(undefined, onDone);
  return (
    <CenteredPage title={t('onboarding.gameTitle')} message={t('onboarding.gameMessage')}>
      <Card>
        <FormNotices form={form} />
        <TextField autoCapitalize="words" label={t('games.name')} {...form.field('name')} />
        <TextField
          autoCapitalize="words"
          label={t('games.mainCharacter')}
          {...form.field('mainCharacter')}
        />
      </Card>
      <Button label={t('games.add')} onPress={form.submit} />
      <Button kind="plain" label={t('common.skip')} onPress={onDone} />
    </CenteredPage>
  );
}

function SignInStep({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPage title={t('onboarding.signInTitle')} message={t('onboarding.signInMessage')}>
      <SignInButton onSignedIn={onDone} />
      <Button kind="secondary" label={t('onboarding.skipSignIn')} onPress={onDone} />
    </CenteredPage>
  );
}

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'language' | 'game' | 'signIn'>('language');
  if (step === 'language') return <LanguageStep onDone={() => setStep('game')} />;
  if (step === 'game') return <GameStep onDone={() => setStep('signIn')} />;
  return <SignInStep onDone={() => usePreferences.setState({ onboarded: true })} />;
}
