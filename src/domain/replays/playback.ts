export const SKIP_SEC = 5;
export const RATES: readonly number[] = [0.25, 0.5, 0.75, 1, 1.5, 2];
/** Fighting games run at this rate, and browsers do not tell a file's own. */
export const USUAL_FRAME_RATE = 60;
const SHORTEST_LOOP_SEC = 0.2;
const MARK_SLOTS = 200;

export type VideoFailure =
  | 'unreachable'
  | 'timeout'
  | 'unplayable'
  | 'removed'
  | 'embedForbidden'
  | 'embedRejected'
  | 'fileMissing'
  | 'fileLocked'
  | 'fileRefused';

/** What a video says about itself, whatever its source. Times are seconds. */
export interface Playback {
  ready: boolean;
  failure: VideoFailure | null;
  playing: boolean;
  ended: boolean;
  time: number;
  /** 0 while unknown. */
  duration: number;
  rate: number;
  rates: readonly number[];
  /** Null where the source cannot show single frames. */
  frameRate: number | null;
  /** The browser will start this video only from a tap on the picture. */
  needsTap: boolean;
}

/** Without an end, a loop is still being marked. */
export type Loop = { start: number; end: number | null } | null;

export function clampTime(time: number, duration: number): number {
  return Math.max(0, Math.min(time, duration || Infinity));
}

/** Players round their clocks, so a time a hair before a frame counts as that frame. */
export const frameAt = (time: number, frameRate: number): number =>
  Math.floor(time * frameRate + 0.01);

/** The middle of a neighbouring frame. Aiming at its edge would drift. */
export function frameStep(time: number, frames: number, frameRate: number): number {
  return (Math.max(0, frameAt(time, frameRate) + frames) + 0.5) / frameRate;
}

/** One button marks the start, then the end, then clears the loop. */
export function markLoop(loop: Loop, time: number): Loop {
  if (!loop) return { start: time, end: null };
  if (loop.end !== null || Math.abs(time - loop.start) < SHORTEST_LOOP_SEC) return null;
  return { start: Math.min(loop.start, time), end: Math.max(loop.start, time) };
}

export function isOutsideLoop(loop: Loop, time: number): boolean {
  return !!loop?.end && (time < loop.start || time > loop.end);
}

/** Where notes fall on the timeline, in percent. Those too close to tell apart share a mark. */
export function timelineMarks(notes: readonly { timeSec: number }[], duration: number): number[] {
  const slots = notes
    .filter(({ timeSec }) => duration > 0 && timeSec <= duration)
    .map(({ timeSec }) => Math.round((timeSec / duration) * MARK_SLOTS));
  return [...new Set(slots)].map((slot) => (slot * 100) / MARK_SLOTS);
}

/** Among notes in time order, the last that the video has reached; −1 before the first. */
export function currentNoteIndex(times: readonly number[], time: number): number {
  const next = times.findIndex((second) => second > time);
  return (next < 0 ? times.length : next) - 1;
}
