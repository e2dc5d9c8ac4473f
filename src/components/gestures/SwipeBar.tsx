import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 120;
const SLOP = 12;

interface Props {
  enabled: boolean;
  onDismiss: () => void;
  /** Places the bar. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bar that follows the finger sideways, and is dismissed if let go far enough out. */
export function SwipeBar({ enabled, onDismiss, style, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const [dragging, setDragging] = useState(false);
  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setDragging, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, { duration: 150 }, () => scheduleOnRN(setDragging, false)));
    });
  const following = useAnimatedStyle(() => ({
    opacity: Math.abs(offset.get()) > DISMISS_DISTANCE ? 0.5 : 1,
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <GestureHandlerRootView style={style}>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.bar, following]}>
          {children}
          {/* Letting go of a mouse would otherwise press the button that was dragged by. */}
          {dragging && <View style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, flexShrink: 1 } });
