import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RATES, USUAL_FRAME_RATE } from '../../domain/replays/playback';
import { startPlaying } from './startPlaying';
import type { SurfaceProps, VideoControls } from './types';

const TICK_MS = 100;

function controlsOf(player: VideoPlayer, view: VideoView | null): VideoControls {
  return {
    play: () => startPlaying(player, view),
    pause: () => player.pause(),
    seek: (seconds) => void (player.currentTime = seconds),
    setRate: (rate) => void (player.playbackRate = rate),
  };
}

/** Reports on a player until the returned function is called. */
function watch(
  player: VideoPlayer,
  { source, startSec, onReport }: Pick<SurfaceProps, 'source' | 'startSec' | 'onReport'>,
): () => void {
  let ready = false;
  const tick = (): void => {
    const { status, currentTime: time } = player;
    const duration = Number.isFinite(player.duration) ? player.duration : 0;
    if (status === 'error') {
      onReport({ failure: source.startsWith('http') ? 'unreachable' : 'unplayable' });
    } else if (ready) {
      onReport({ time, duration });
      // Safari on a phone loads no more than the duration until it is told to play.
    } else if (status === 'readyToPlay' || duration > 0) {
      ready = true;
      player.currentTime = startSec;
      const frameRate = player.videoTrack?.frameRate || USUAL_FRAME_RATE;
      onReport({ ready, duration, frameRate, rates: RATES });
    }
  };
  const timer = setInterval(tick, TICK_MS);
  const listeners = [
    player.addListener('statusChange', tick),
    player.addListener('playToEnd', () => onReport({ ended: true, playing: false })),
    player.addListener('playingChange', ({ isPlaying }) => {
      // A phone also says "not playing" while it buffers.
      if (isPlaying || player.status !== 'loading') onReport({ playing: isPlaying });
    }),
  ];
  return () => {
    clearInterval(timer);
    listeners.forEach((listener) => listener.remove());
  };
}

/** Plays a media link or a local file. */
export function MediaSurface({
  source,
  startSec,
  label,
  onReport,
  ref,
}: SurfaceProps): ReactElement {
  const player = useVideoPlayer(source);
  const view = useRef<VideoView>(null);
  useImperativeHandle(ref, () => controlsOf(player, view.current), [player]);
  useEffect(
    () => watch(player, { source, startSec, onReport }),
    [player, source, startSec, onReport],
  );
  return (
    <VideoView
      ref={view}
      aria-label={label}
      player={player}
      playsInline
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // Android's default surface cannot be rounded or drawn over other views.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
