import { create } from 'zustand';
import type { Loop, Playback } from '../domain/replays/playback';
import type { VideoAddress } from '../services/replays';

/** One loading of one replay's video. */
export interface Session extends VideoAddress {
  key: number;
  replayId: string;
  startSec: number;
}

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PlayerState extends Playback {
  session: Session | null;
  loop: Loop;
  /** Played or minimized, so the video outlives its screen in the mini player. */
  kept: boolean;
  /** The screen that shows the video, and where once it has measured. Null is the mini player. */
  stage: { owner: string; frame?: Frame } | null;
}

/** The app's one video. Change it through `playerActions`. */
export const usePlayer = create<PlayerState>(() => ({
  session: null,
  loop: null,
  kept: false,
  stage: null,
  ready: false,
  failure: null,
  playing: false,
  ended: false,
  time: 0,
  duration: 0,
  rate: 1,
  rates: [],
  frameRate: null,
  needsTap: false,
}));
