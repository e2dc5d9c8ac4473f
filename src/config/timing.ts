/** Two taps this close together are one gesture. */
export const DOUBLE_TAP_MS = 400;

/** Chores wait this long, so that they never compete with the first screen. */
export const AFTER_LAUNCH_MS = 2000;
