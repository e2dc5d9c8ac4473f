import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { embedPage, readEmbedMessage } from '../../domain/replays/youTubeEmbed';
import { EmbedFrame } from './EmbedFrame';
import type { EmbedHandle, SurfaceProps } from './types';

/** Plays a YouTube video in YouTube's own embed. */
export function YouTubeSurface({
  source,
  startSec,
  label,
  onReport,
  ref,
}: SurfaceProps): ReactElement {
  const frame = useRef<EmbedHandle>(null);
  useImperativeHandle(
    ref,
    () => ({
      play: () => frame.current?.command(['playVideo']),
      pause: () => frame.current?.command(['pauseVideo']),
      seek: (seconds) => frame.current?.command(['seekTo', seconds, true]),
      setRate: (rate) => frame.current?.command(['setPlaybackRate', rate]),
    }),
    [],
  );
  return (
    <EmbedFrame
      ref={frame}
      label={label}
      page={(origin) => embedPage(source, startSec, origin)}
      onMessage={(text) => onReport(readEmbedMessage(text))}
    />
  );
}
