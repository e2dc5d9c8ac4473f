import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Checkbox } from '../../components/Checkbox';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOnline } from '../../context/account';
import { describeError } from '../../context/toasts';
import { useDeleteAccount } from '../../context/useDeleteAccount';
import { ManageSubscriptionButton } from '../pro/ManageSubscriptionButton';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate, isPending, error } = useDeleteAccount();
  const [alsoErase, setAlsoErase] = useState(false);

  return (
    <ConfirmSheet
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      confirm={{
        label: t('account.delete'),
        busy: isPending,
        disabled: !online,
        onPress: () => mutate({ alsoErase }),
      }}
      onClose={() => isPending || onClose()}
    >
      <Banner tone="orange" icon="card" message={t('account.deleteSubscription')} />
      <ManageSubscriptionButton />
      <Checkbox
        label={t('account.alsoErase')}
        value={alsoErase}
        onChange={(ticked) => isPending || setAlsoErase(ticked)}
      />
      {!online && <Banner icon="cloud-offline" message={t('account.deleteOffline')} />}
      {error && <Banner tone="bad" message={describeError(error)} />}
    </ConfirmSheet>
  );
}
