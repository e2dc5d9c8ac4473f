import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/account';
import { useBilling } from '../../context/billing';
import { useServices } from '../../context/workspace';
import { radius } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { SignInButton } from '../account/SignInButton';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { ProStatus } from './ProStatus';
import { RestoreButton } from './RestoreButton';
import { StoreOffer } from './StoreOffer';

function Subscribed(): ReactElement {
  return (
    <>
      <ProStatus />
      <ManageSubscriptionButton />
    </>
  );
}

function SoldHere(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const billing = useBilling();
  if (!billing) return <Banner message={t('account.notSetUp')} />;
  return (
    <>
      <StoreOffer billing={billing} />
      {!user && (
        <Text variant="small" tone="muted">
          {t('pro.signInFirst')}
        </Text>
      )}
      <RestoreButton />
    </>
  );
}

function SoldOnPhones(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <>
      <Text variant="heading">{t('pro.onPhoneTitle')}</Text>
      <Text>{t('pro.onPhone')}</Text>
      {user ? <RestoreButton /> : <SignInButton />}
    </>
  );
}

export function PlanCard(): ReactElement {
  const styles = useStyles();
  const { entitlement } = useAccount();
  const sale = useServices().pro.createBilling ? <SoldHere /> : <SoldOnPhones />;
  return <Card style={styles.card}>{entitlement?.pro ? <Subscribed /> : sale}</Card>;
}

const useStyles = makeStyles((theme) => ({
  card: { borderRadius: radius.lg, borderWidth: 2, borderColor: theme.accent },
}));
