import { createRef } from 'react';
import {
  clampTime,
  frameStep,
  isOutsideLoop,
  markLoop,
  type Playback,
} from '../domain/replays/playback';
import type { VideoControls } from '../platform/video/types';
import { usePlayer, type Session } from './player';

/** After a seek, a player may go on reporting its old time for this long. */
const SEEK_PATIENCE_MS = 1500;

const { getState, setState, getInitialState } = usePlayer;

/** Given to whichever surface is showing the video. */
export const surface = createRef<VideoControls>();
const controls = (): VideoControls | null => (getState().ready ? surface.current : null);

let sessions = 0;
let holding = { holds: 0, resumes: false };
let lastSeek: { from: number; to: number; at: number } | null = null;

/** Loads a video, paused, in place of any other. */
export function loadVideo(video: Omit<Session, 'key'>): void {
  lastSeek = null;
  holding = { holds: 0, resumes: false };
  const session = { ...video, key: ++sessions };
  setState({ ...getInitialState(), session, time: video.startSec, stage: getState().stage });
}

/** Loads a replay's video afresh at the same second, if it is the open one. */
export function reloadVideo(replayId: string): void {
  const { session, time } = getState();
  if (session?.replayId === replayId) loadVideo({ ...session, startSec: time });
}

export function closePlayer(): void {
  setState(getInitialState());
}

export function seek(seconds: number): void {
  const { duration, loop, time: from } = getState();
  const time = clampTime(seconds, duration);
  lastSeek = { from, to: time, at: performance.now() };
  setState({ time, ended: false, loop: isOutsideLoop(loop, time) ? null : loop });
  controls()?.seek(time);
}

export const skip = (seconds: number): void => seek(getState().time + seconds);

export function play(): void {
  if (getState().ended) seek(0);
  controls()?.play();
}

export function pause(): void {
  controls()?.pause();
  setState({ playing: false });
}

export const togglePlay = (): void => (getState().playing ? pause() : play());

/** Pauses until the returned function is called. The last hold to end resumes what was playing. */
export function holdPlayback(): () => void {
  const held = holding;
  held.holds += 1;
  held.resumes ||= getState().playing;
  pause();
  // One hold may end just as the next begins, as when a menu gives way to an editor.
  return () =>
    queueMicrotask(() => {
      held.holds -= 1;
      if (held.holds > 0 || held !== holding) return;
      if (held.resumes) play();
      held.resumes = false;
    });
}

export function stepFrames(frames: number): void {
  const { time, frameRate } = getState();
  if (!frameRate) return;
  pause();
  seek(frameStep(time, frames, frameRate));
}

export function setRate(rate: number): void {
  controls()?.setRate(rate);
  setState({ rate });
}

export function stepRate(steps: number): void {
  const { rate, rates } = getState();
  const next = rates[rates.indexOf(rate) + steps];
  if (next) setRate(next);
}

export function toggleLoop(): void {
  setState(({ loop, time }) => ({ loop: markLoop(loop, time) }));
}

function isFromBeforeSeek(time: number): boolean {
  if (!lastSeek || performance.now() - lastSeek.at > SEEK_PATIENCE_MS) return false;
  if (Math.abs(time - lastSeek.from) < Math.abs(time - lastSeek.to)) return true;
  lastSeek = null;
  return false;
}

/** Takes in what a session's video says. One that has been replaced, or has failed, is not heard. */
export function report(session: Session, news: Partial<Playback>): void {
  const before = getState();
  if (before.session !== session || before.failure) return;
  if (news.failure) return setState({ failure: news.failure, ready: false, playing: false });

  const heard = before.ready && news.time !== undefined && !isFromBeforeSeek(news.time);
  const now = { ...before, ...news, ...(!heard && { time: before.time }) };
  const { loop, playing, ended, time } = now;
  const repeats = !!loop?.end && (ended || (playing && time >= loop.end));
  setState({ ...now, ended: ended && !repeats, kept: now.kept || playing });

  if (repeats) {
    seek(loop.start);
    if (ended) play();
  } else if (now.ready && !before.ready && time !== session.startSec) {
    seek(time);
  }
}
