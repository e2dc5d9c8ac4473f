import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Layout';
import { useAccount } from '../../context/account';
import { APP_ID, PRO_PRODUCT_ID, STORE_NAMES, type StoreName } from '../../domain/entitlement';
import { openOutside } from '../../platform/openOutside';

const SUBSCRIPTION_PAGES: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APP_ID}`,
};

const LIKELY_STORES = Platform.select<readonly StoreName[]>({
  ios: ['apple'],
  android: ['google'],
  default: STORE_NAMES,
});

/** Opens the store that sold Pro, which need not be this device's. */
export function ManageSubscriptionButton(): ReactElement {
  const { t } = useTranslation();
  const seller = useAccount().entitlement?.store;
  return (
    <Inline wrap>
      {(seller ? [seller] : LIKELY_STORES).map((store) => (
        <Button
          key={store}
          grow
          compact
          kind="secondary"
          icon="open-outline"
          label={t(`pro.manage.${store}`)}
          onPress={() => openOutside(SUBSCRIPTION_PAGES[store])}
        />
      ))}
    </Inline>
  );
}
