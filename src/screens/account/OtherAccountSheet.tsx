import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWrite } from '../../context/actions';
import { signOut } from '../../context/session';
import { restartSync } from '../../context/sync';
import { useServices } from '../../context/workspace';
import type { AccountUser } from '../../services/account/cloud';
import type { Transaction } from '../../services/database/transaction';
import { eraseDevice, mergeInto } from '../../services/sync/owner';
import { ExportBackupButton } from '../data/ExportBackupButton';
import { useSyncSummary } from './useSyncSummary';

/** Asks what to do with a workspace that belongs with another account, before any record moves. */
export function OtherAccountSheet({ user }: { user: AccountUser }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const client = useQueryClient();
  const write = useWrite();
  const summary = useSyncSummary();
  const [step, setStep] = useState<'choose' | 'erase' | 'sure'>('choose');
  if (!summary?.owner || summary.owner.uid === user.uid) return null;

  const answer = (work: (tx: Transaction) => Promise<void>): void =>
    write(work, { once: 'answer', onDone: () => void restartSync(client) });
  const accounts = { previous: summary.owner.email, current: user.email };
  const unsynced = summary.queued + summary.setAside;

  return step === 'choose' ? (
    <Sheet title={t('account.otherTitle')}>
      <Text>
        {t(summary.owner.deleted ? 'account.otherAfterDeletion' : 'account.otherMessage', accounts)}
      </Text>
      <Button label={t('account.otherMerge')} onPress={() => answer((tx) => mergeInto(tx, user))} />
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
        onPress={() => answer(eraseDevice)}
      />
    </Sheet>
  );
}
