import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useDroppedFiles } from '../../context/droppedFiles';
import { describeError, showError } from '../../context/toasts';
import { useStore } from '../../context/workspace';
import { pickFiles, type PickedFile } from '../../platform/files';
import { readBackup } from '../../services/backup';
import { previewBackup } from '../../services/database/merge';
import { DAYS_KEPT } from '../../services/recentlyDeleted';
import { go } from '../navigate';
import { ExportBackupButton } from './ExportBackupButton';
import { RestoreSheet, type Preview } from './RestoreSheet';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [refusal, setRefusal] = useState('');
  const [share, setShare] = useState<number | null>(null);

  const open = async ([file]: PickedFile[]): Promise<void> => {
    if (!file) return;
    setRefusal('');
    setShare(0);
    try {
      const backup = await readBackup(file, (done, total) => setShare(done / total / 2));
      const counts = await previewBackup(store, backup.entries, (done, total) =>
        setShare(0.5 + done / total / 2),
      );
      setPreview({ backup, counts });
    } catch (error) {
      setRefusal(describeError(error));
    }
    setShare(null);
  };
  useDroppedFiles('backup', open);

  return (
    <>
      <SectionHeader title={t('backup.title')} />
      <Card>
        <Text variant="small" tone="muted">
          {t('backup.message')}
        </Text>
        <ExportBackupButton />
        <Button
          kind="secondary"
          icon="download-outline"
          label={t('backup.restore')}
          busy={share !== null}
          onPress={() => pickFiles().then(open, showError)}
        />
        {share !== null && <ProgressBar label={t('backup.restore')} value={share} max={1} />}
        {!!refusal && <Banner tone="bad" message={refusal} />}
      </Card>
      <RowCard>
        <Row
          icon="trash-outline"
          tone="muted"
          title={t('deleted.title')}
          subtitle={t('deleted.keptFor', { count: DAYS_KEPT })}
          onPress={() => go('Deleted')}
        />
      </RowCard>
      {preview && <RestoreSheet {...preview} onClose={() => setPreview(null)} />}
    </>
  );
}
