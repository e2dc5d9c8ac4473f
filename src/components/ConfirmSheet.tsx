import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** Destructive, unless it names another kind. */
  confirm: ButtonProps;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({ title, message, confirm, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button grow kind="danger" {...confirm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
