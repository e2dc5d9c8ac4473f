import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useStore } from '../../context/workspace';
import { dayOf } from '../../domain/days';
import { saveFile } from '../../platform/fileAccess';
import { writeBackup } from '../../services/backup';
import { useProgress } from './useProgress';

export function ExportBackupButton(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { share, run } = useProgress();
  const exportBackup = (): void =>
    run(async (onProgress) => {
      const text = await writeBackup(store, onProgress);
      await saveFile(`hitstop-${dayOf(Date.now())}.json`, 'application/json', text);
    });
  return (
    <>
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('backup.export')}
        busy={share !== null}
        onPress={exportBackup}
      />
      {share !== null && <ProgressBar label={t('backup.export')} value={share} max={1} />}
    </>
  );
}
