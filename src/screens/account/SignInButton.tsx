import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { prepareSignIn, useAccount } from '../../context/account';

export function SignInButton({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { available, signIn } = useAccount();
  const [busy, setBusy] = useState(false);
  useEffect(() => {
    if (available) prepareSignIn();
  }, [available]);
  if (!available) return <Banner message={t('account.notSetUp')} />;

  const start = async (): Promise<void> => {
    setBusy(true);
    const user = await signIn();
    setBusy(false);
    if (user) onSignedIn?.();
  };
  return <Button icon="logo-google" label={t('account.signIn')} busy={busy} onPress={start} />;
}
