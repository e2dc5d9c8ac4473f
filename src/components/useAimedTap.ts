import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondTap } from '../platform/secondTap';

let lastTapped: string | undefined;

function isAimedAt(control: string, event?: GestureResponderEvent): boolean {
  const stray = !!event && isSecondTap(event) && control !== lastTapped;
  lastTapped = control;
  return !stray;
}

/**
 * A press handler that sits out a double tap begun on another control, which has since made way:
 * the row above, the last step, a sheet. Two taps on this control both count.
 */
export function useAimedTap(onPress?: () => void): (event?: GestureResponderEvent) => void {
  const control = useId();
  return (event) => {
    if (isAimedAt(control, event)) onPress?.();
  };
}
