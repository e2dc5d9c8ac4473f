import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { handOver, type DropKind } from '../../context/droppedFiles';
import { showError } from '../../context/toasts';
import { Refusal } from '../../domain/refusal';
import { listenForDrops, type DroppedFile } from '../../platform/fileDrop';
import { makeStyles } from '../../styles/useTheme';
import { go, navigationRef } from '../navigate';

function kindOf({ name, file }: DroppedFile): DropKind | undefined {
  if (/\.(csv|tsv|txt)$/i.test(name)) return 'table';
  if (/\.json$/i.test(name)) return 'backup';
  return file.type.startsWith('video/') ? 'video' : undefined;
}

function deliver(files: DroppedFile[]): void {
  const [kind, ...others] = new Set(files.map(kindOf));
  if (!kind || others.length > 0 || (kind !== 'table' && files.length > 1)) {
    return showError(new Refusal('desktop.dropRefused'));
  }
  const here = navigationRef.getCurrentRoute();
  if (kind === 'video') go('Study');
  if (kind === 'backup') go('Settings');
  if (kind === 'table' && here?.name !== 'FrameImport') {
    go('FrameImport', { characterId: here?.name === 'Frames' ? here.params?.id : undefined });
  }
  handOver(kind, files);
}

/** Sends a file dropped on the window to the screen that takes it. */
export function DropTarget(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hovering, setHovering] = useState(false);
  useEffect(() => listenForDrops({ onHover: setHovering, onDrop: deliver }), []);
  if (!hovering) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil]}>
      <Card style={styles.target}>
        <EmptyState icon="download-outline" message={t('desktop.drop')} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.scrim,
    pointerEvents: 'none',
  },
  target: { borderWidth: 2, borderStyle: 'dashed', borderColor: theme.primary },
}));
