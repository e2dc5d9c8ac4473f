import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAnySheetOpen } from '../../components/openSheets';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showError } from '../../context/toasts';
import { useServices } from '../../context/workspace';
import { getNewVersion } from '../../platform/appVersion';
import { findUpdate } from '../../services/updates';
import { ExportBackupButton } from '../data/ExportBackupButton';
import { CenteredPage } from '../shell/CenteredPage';

function UpdateButton({ grow }: { grow?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => getNewVersion(),
    networkMode: 'always',
    onError: showError,
  });
  return <Button grow={grow} label={t('appUpdate.now')} busy={isPending} onPress={mutate} />;
}

/** Waits its turn behind any sheet that the player already has open. */
function UpdateOffer({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'waiting' | 'open' | 'dismissed'>('waiting');
  const occupied = useAnySheetOpen();
  if (phase === 'waiting' && !occupied) setPhase('open');
  if (phase !== 'open') return null;

  const dismiss = (): void => setPhase('dismissed');
  const choices = (
    <>
      <Button grow kind="secondary" label={t('appUpdate.later')} onPress={dismiss} />
      <UpdateButton grow />
    </>
  );
  return (
    <Sheet title={t('appUpdate.availableTitle')} onClose={dismiss} footer={choices}>
      <Text>{message}</Text>
    </Sheet>
  );
}

/** Shows the app at once, and a prompt only if the server turns out to know a newer version. */
export function UpdateGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { functionsUrl, pro } = useServices();
  const { data: update } = useQuery({
    queryKey: ['update'],
    queryFn: functionsUrl ? () => findUpdate(functionsUrl, pro.version) : skipToken,
    // Once a launch: a prompt on reconnect or refocus would land in the middle of someone's work.
    networkMode: 'always',
    refetchOnWindowFocus: false,
    retry: false,
  });
  const versions = { version: update?.version, installed: pro.version };

  if (update?.required) {
    return (
      <CenteredPage
        title={t('appUpdate.requiredTitle')}
        message={t('appUpdate.required', versions)}
      >
        <UpdateButton />
        <ExportBackupButton />
      </CenteredPage>
    );
  }
  return (
    <>
      {children}
      {update && <UpdateOffer message={t('appUpdate.available', versions)} />}
    </>
  );
}
