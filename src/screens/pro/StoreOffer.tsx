import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconSquare } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOnline } from '../../context/account';
import { describeError } from '../../context/toasts';
import type { Billing, Offer } from '../../services/billing/billing';
import { space } from '../../styles/theme';
import { useCheckout } from './useCheckout';

function OfferTerms({ price, period, trial }: Offer): ReactElement {
  const { t } = useTranslation();
  const purchase = useCheckout('purchase');
  // Not a plural: languages without a singular still say "a month" differently.
  const wording = period.count === 1 ? 'price' : 'priceForSeveral';
  return (
    <>
      <Inline gap={space.gap}>
        <IconSquare name="diamond-outline" tone="orange" size={56} />
        <Column grow gap={2}>
          <Text variant="title">
            {t(`pro.${wording}.${period.unit}`, { price, count: period.count })}
          </Text>
          {trial && (
            <Text variant="label" tone="good">
              {t(`pro.trial.${trial.unit}`, { count: trial.count })}
            </Text>
          )}
        </Column>
      </Inline>
      <Button label={t(trial ? 'pro.startTrial' : 'pro.subscribe')} {...purchase} />
      <Text variant="small" tone="muted">
        {t(trial ? 'pro.renewalAfterTrial' : 'pro.renewal', { price })}
      </Text>
    </>
  );
}

/** The plan as the store reports it. There is nothing to buy until the store has named its price. */
export function StoreOffer({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const {
    data: offer,
    error,
    refetch,
  } = useQuery({
    queryKey: ['offer'],
    queryFn: () => billing.getOffer(),
    gcTime: 0,
    retry: false,
  });

  if (!online) return <Banner tone="orange" icon="cloud-offline" message={t('pro.offline')} />;
  if (offer) return <OfferTerms {...offer} />;
  if (!error) return <Button busy kind="secondary" label={t('pro.loadingOffer')} />;
  return (
    <Banner tone="bad" message={describeError(error)}>
      <Button compact kind="plain" label={t('common.tryAgain')} onPress={refetch} />
    </Banner>
  );
}
