import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS } from '../config/timing';

/** How far a thumb drifts between the halves of a double tap. */
const DRIFT = 20;

let first: { pageX: number; pageY: number; timestamp: number } | undefined;

/** Whether a tap is the second half of a double tap. Ask once for every tap. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = nativeEvent;
  const second =
    !!first &&
    timestamp - first.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < DRIFT;
  first = second ? undefined : { pageX, pageY, timestamp };
  return second;
}
