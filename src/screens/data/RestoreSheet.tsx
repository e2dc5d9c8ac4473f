import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Column, Inline } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeError, showToast } from '../../context/toasts';
import { useFormat } from '../../context/useFormat';
import { useStore } from '../../context/workspace';
import type { Backup } from '../../services/backup';
import { mergeBackup, type MergeCounts } from '../../services/database/merge';
import { useProgress } from './useProgress';

const EFFECTS = [
  ['added', 'good'],
  ['updated', 'cyan'],
  ['removed', 'bad'],
] as const;

export interface Preview {
  backup: Backup;
  counts: MergeCounts;
}

/** Shows what a backup would change, and merges it on request. */
export function RestoreSheet({
  backup,
  counts,
  onClose,
}: Preview & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const [bringBackDeleted, setBringBackDeleted] = useState(false);
  const [failure, setFailure] = useState('');
  const { share, run } = useProgress((error) => setFailure(describeError(error)));
  const changes = EFFECTS.some(([effect]) => counts[effect] > 0);

  const restore = (): void =>
    run(async (onProgress) => {
      await store.write((tx) => mergeBackup(tx, backup.entries, { bringBackDeleted, onProgress }));
      onClose();
      showToast(t('backup.restored'));
    });

  return (
    <Sheet
      title={t('backup.previewTitle', { date: format.moment(backup.exportedAt) })}
      onClose={share === null ? onClose : undefined}
      footer={
        <Button
          grow
          label={t('deleted.restore')}
          busy={share !== null}
          disabled={!changes && !bringBackDeleted}
          onPress={restore}
        />
      }
    >
      {!!failure && <Banner tone="bad" message={failure} />}
      <Text tone="muted">{t(changes ? 'backup.previewMessage' : 'backup.nothingNew')}</Text>
      {EFFECTS.filter(([effect]) => counts[effect] > 0).map(([effect, tone]) => (
        <Inline key={effect}>
          <Column grow>
            <Text>{t(`backup.${effect}`)}</Text>
          </Column>
          <Badge tone={tone} label={format.number(counts[effect])} />
        </Inline>
      ))}
      {counts.deletedSince > 0 && (
        <Checkbox
          label={t('backup.bringBack', { count: counts.deletedSince })}
          value={bringBackDeleted}
          onChange={setBringBackDeleted}
        />
      )}
      {share !== null && <ProgressBar label={t('backup.restore')} value={share} max={1} />}
    </Sheet>
  );
}
