import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeError } from '../../context/toasts';
import { restartApp } from '../../platform/shell';
import { CenteredPage } from './CenteredPage';

interface Props {
  title: string;
  error: unknown;
  children?: ReactNode;
}

/** Shown when the database will not open, or a screen crashes. Nothing is erased either way. */
export function FailureScreen({ title, error, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPage title={title} message={t('startup.nothingErased')}>
      <Banner tone="bad" message={describeError(error)} />
      <Button icon="refresh" label={t('common.tryAgain')} onPress={restartApp} />
      {children}
    </CenteredPage>
  );
}
