import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { signOut } from '../../context/session';
import { restartSync } from '../../context/sync';
import { showError } from '../../context/toasts';
import { useServices, useStore } from '../../context/workspace';
import type { AccountUser } from '../../services/account/cloud';
import { eraseDevice } from '../../services/sync/eraseDevice';
import { mergeInto } from '../../services/sync/owner';
import { ExportBackupButton } from '../data/ExportBackupButton';
import { useSyncSummary } from './useSyncSummary';

/** Asks what to do with a workspace that belongs with another account, before any record moves. */
export function OtherAccountSheet({ user }: { user: AccountUser }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const client = useQueryClient();
  const store = useStore();
  const { mutate: answer, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (choice: 'merge' | 'erase') =>
      choice === 'merge'
        ? store.write((tx) => mergeInto(tx, user))
        : eraseDevice(store, services.mediaStore),
    onError: showError,
    onSettled: () => void restartSync(client),
  });
  const summary = useSyncSummary();
  const [step, setStep] = useState<'choose' | 'erase' | 'sure'>('choose');
  if (!summary?.owner || summary.owner.uid === user.uid) return null;

  const accounts = { previous: summary.owner.email, current: user.email };
  const unsynced = summary.queued + summary.setAside;

  return step === 'choose' ? (
    <Sheet title={t('account.otherTitle')}>
      <Text>
        {t(summary.owner.deleted ? 'account.otherAfterDeletion' : 'account.otherMessage', accounts)}
      </Text>
      <Button label={t('account.otherMerge')} busy={isPending} onPress={() => answer('merge')} />
      <Button kind="danger" label={t('account.otherErase')} onPress={() => setStep('erase')} />
      <Button kind="plain" label={t('account.otherCancel')} onPress={() => signOut(services)} />
    </Sheet>
  ) : (
    <Sheet title={t('account.eraseTitle')} onClose={() => setStep('choose')}>
      <Text>{t('account.eraseMessage')}</Text>
      {unsynced > 0 && (
        <Banner tone="bad" message={t('account.eraseUnsynced', { count: unsynced })} />
      )}
      <ExportBackupButton />
      <Checkbox
        label={t('account.eraseSure')}
        value={step === 'sure'}
        onChange={(sure) => setStep(sure ? 'sure' : 'erase')}
      />
      <Button
        kind="danger"
        label={t('account.otherErase')}
        disabled={step !== 'sure'}
        busy={isPending}
        onPress={() => answer('erase')}
      />
    </Sheet>
  );
}
