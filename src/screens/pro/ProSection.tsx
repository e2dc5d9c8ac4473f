import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../context/account';
import { go } from '../navigate';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { ProStatus } from './ProStatus';
import { RestoreButton } from './RestoreButton';

export function ProSection(): ReactElement | null {
  const { t } = useTranslation();
  const { available, entitlement } = useAccount();
  if (!available) return null;
  return (
    <>
      <SectionHeader title={t('pro.title')} />
      <Card>
        <ProStatus />
        {entitlement?.store && <ManageSubscriptionButton />}
        <Inline wrap>
          {!entitlement?.pro && (
            <Button grow compact label={t('pro.buy')} onPress={() => go('Paywall')} />
          )}
          <RestoreButton grow />
        </Inline>
      </Card>
    </>
  );
}
