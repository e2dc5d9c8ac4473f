import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { reloadVideo } from '../../context/playerActions';
import { showError } from '../../context/toasts';
import { useServices, useStore } from '../../context/workspace';
import type { PickedVideo } from '../../platform/video/types';
import { openAccessSettings, pickVideo } from '../../platform/video/videoFiles';
import { isAccessRefused, ReplayFiles } from '../../services/replayFiles';

export function useReplayFiles(): ReplayFiles {
  const store = useStore();
  const { mediaStore } = useServices();
  return useMemo(() => new ReplayFiles(store, mediaStore), [store, mediaStore]);
}

/** Makes a picked video a replay's file, and shows it if that replay is open. */
export function useAttachVideo(): (replayId: string, video: PickedVideo) => void {
  const files = useReplayFiles();
  return (replayId, video) =>
    void files.attach(replayId, video).then(() => reloadVideo(replayId), showError);
}

interface VideoPicker {
  pick: () => void;
  /** Explains, when the system refuses access. */
  refusal: ReactNode;
}

export function useVideoPicker(onPicked: (video: PickedVideo) => void): VideoPicker {
  const { t } = useTranslation();
  const [refused, setRefused] = useState(false);
  const picking = useRef(false);
  const pick = async (): Promise<void> => {
    if (picking.current) return;
    picking.current = true;
    setRefused(false);
    try {
      const video = await pickVideo();
      if (video) onPicked(video);
    } catch (error) {
      if (isAccessRefused(error)) setRefused(true);
      else showError(error);
    }
    picking.current = false;
  };
  const refusal = refused && (
    <ConfirmSheet
      title={t('video.refusedTitle')}
      message={t('video.failures.fileRefused')}
      confirm={{
        kind: 'primary',
        label: t(openAccessSettings ? 'video.openSettings' : 'common.tryAgain'),
        onPress: openAccessSettings ?? pick,
      }}
      onClose={() => setRefused(false)}
    />
  );
  return { pick, refusal };
}
