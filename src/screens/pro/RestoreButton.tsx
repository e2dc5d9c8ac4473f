import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCheckout } from './useCheckout';

export function RestoreButton({ grow }: { grow?: boolean }): ReactElement {
  const { t } = useTranslation();
  const restore = useCheckout('restore');
  return <Button compact kind="secondary" label={t('pro.restore')} grow={grow} {...restore} />;
}
