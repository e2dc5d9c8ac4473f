import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconSquare, type IconName } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/account';
import { restartSync, useSyncActivity, useSyncQuery } from '../../context/sync';
import { describeError } from '../../context/toasts';
import { useFormat } from '../../context/useFormat';
import { syncStatusOf, type SyncStatus } from '../../domain/syncStatus';
import type { SyncProgress } from '../../services/sync/run';
import { space, type Tone } from '../../styles/theme';
import { SyncLeftovers } from './SyncLeftovers';
import { useSyncSummary } from './useSyncSummary';

const LOOKS: Record<SyncStatus, { name: IconName; tone: Tone }> = {
  synced: { name: 'cloud-done', tone: 'good' },
  waiting: { name: 'cloud-upload', tone: 'cyan' },
  syncing: { name: 'sync', tone: 'cyan' },
  downloadOnly: { name: 'cloud-download', tone: 'orange' },
  offline: { name: 'cloud-offline', tone: 'muted' },
  failed: { name: 'alert-circle', tone: 'bad' },
};

function Progress({ progress }: { progress: SyncProgress }): ReactElement {
  const { t } = useTranslation();
  const uploading = progress.phase === 'uploading';
  const label = uploading
    ? t('sync.uploading', { done: progress.done, total: progress.total })
    : t('sync.downloading', { count: progress.done });
  return (
    <Column gap={space.xs}>
      {uploading && <ProgressBar label={label} value={progress.done} max={progress.total} />}
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Inline wrap style={styles.fact}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Inline>
  );
}

export function SyncCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useQueryClient();
  const { online, entitlement } = useAccount();
  const { data: outcome, fetchStatus, failureReason } = useSyncQuery();
  const progress = useSyncActivity((activity) => activity.progress);
  const summary = useSyncSummary();
  if (!summary) return null;

  const { lastSyncAt, queued, setAside } = summary;
  const status = syncStatusOf({
    online,
    busy: fetchStatus !== 'idle',
    failed: !!failureReason && !progress,
    mayUpload: entitlement?.pro !== false && outcome !== 'paused',
    upToDate: lastSyncAt !== null && queued === 0 && outcome !== 'otherAccount',
  });
  const hint = status === 'downloadOnly' ? t('sync.downloadOnlyHint') : t('sync.scheduleHint');

  return (
    <Card>
      <Inline gap={space.gap}>
        <IconSquare {...LOOKS[status]} />
        <Column grow gap={2}>
          <Text role="status" variant="strong">
            {t(`sync.status.${status}`)}
          </Text>
          <Text variant="small" tone="muted">
            {online ? hint : t('sync.offlineHint')}
          </Text>
        </Column>
      </Inline>
      {status === 'syncing' && progress && <Progress progress={progress} />}
      {status === 'failed' && <Banner tone="bad" message={describeError(failureReason)} />}
      <Column gap={space.xs}>
        <Fact
          label={t('sync.lastSync')}
          value={lastSyncAt === null ? t('sync.never') : format.moment(lastSyncAt)}
        />
        <Fact label={t('sync.pending')} value={t('sync.changes', { count: queued + setAside })} />
      </Column>
      <SyncLeftovers summary={summary} />
      <Button
        icon={online ? 'sync' : 'cloud-offline-outline'}
        label={t(online ? 'sync.now' : 'sync.offlineButton')}
        disabled={!online}
        busy={status === 'syncing'}
        onPress={() => restartSync(client)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: 'space-between', rowGap: 0 } });
