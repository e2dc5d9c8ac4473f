/** Two taps this close together are one gesture. */
export const DOUBLE_TAP_MS = 400;
