import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAnySheetOpen } from '../../../components/openSheets';
import { usePlayer, type Session } from '../../../context/player';
import { holdPlayback, pause, report, surface } from '../../../context/playerActions';
import { showToast } from '../../../context/toasts';
import type { Playback } from '../../../domain/replays/playback';
import type { VideoLink } from '../../../domain/replays/videoLink';
import { MediaSurface } from '../../../platform/video/MediaSurface';
import type { SurfaceProps } from '../../../platform/video/types';
import { YouTubeSurface } from '../../../platform/video/YouTubeSurface';
import { useReplayFiles } from '../useVideoFiles';

const LOAD_TIMEOUT_MS = 20_000;

/** YouTube may play only while it can be seen: not in the background, nor under a dialog. */
function Embed(props: SurfaceProps): ReactElement {
  const { t } = useTranslation();
  const covered = useAnySheetOpen();
  const needsTap = usePlayer((player) => player.needsTap);
  useEffect(() => (covered ? holdPlayback() : undefined), [covered]);
  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) => state !== 'active' && pause());
    return () => watcher.remove();
  }, []);
  useEffect(() => {
    if (needsTap) showToast(t('video.tapToStart'));
  }, [needsTap, t]);
  return <YouTubeSurface {...props} />;
}

/** `source` is the replay's id. */
function LocalFile({ source, ...props }: SurfaceProps): ReactElement | null {
  const { onReport } = props;
  const files = useReplayFiles();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const opening = files.open(source);
    void opening.then((video) => ('uri' in video ? setUri(video.uri) : onReport(video)));
    return () => void opening.then((video) => 'uri' in video && video.close?.());
  }, [files, source, onReport]);
  return uri ? <MediaSurface source={uri} {...props} /> : null;
}

interface Props {
  session: Session;
  link: VideoLink | null;
  label: string;
}

/** A session's video, on the surface that its source needs. */
export function Picture({ session, link, label }: Props): ReactElement {
  const onReport = useCallback((news: Partial<Playback>) => report(session, news), [session]);
  const waiting = usePlayer((player) => !player.ready) && !!link;
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => onReport({ failure: 'timeout' }), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [waiting, onReport]);

  const props = { ref: surface, startSec: session.startSec, label, onReport };
  if (!link) return <LocalFile source={session.replayId} {...props} />;
  if (link.kind === 'youtube') return <Embed source={link.id} {...props} />;
  return <MediaSurface source={link.url} {...props} />;
}
