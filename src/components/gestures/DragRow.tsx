import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { MoveHandle } from './MoveHandle';
import { placeOf, shiftOf, type Drag } from './places';

export const ROW_GAP = space.sm;
const STEP_ASIDE = { duration: 140 };

interface Props {
  index: number;
  label: string;
  drag: SharedValue<Drag | null>;
  /** Of every row in order, each with its gap. */
  heights: readonly number[];
  onHeight: (height: number) => void;
  onMove: (to: number) => void;
  children: ReactNode;
}

export function DragRow({
  index,
  label,
  drag,
  heights,
  onHeight,
  onMove,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const dragged = useSharedValue(false);
  const wasDragged = (): boolean => {
    const was = dragged.get();
    dragged.set(false);
    return was;
  };

  const pan = Gesture.Pan()
    .activeOffsetY([-4, 4])
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onUpdate((event) => drag.set({ from: index, by: event.translationY }))
    .onEnd((event, completed) => {
      const to = placeOf({ from: index, by: event.translationY }, heights);
      scheduleOnRN(onMove, completed ? to : index);
    });

  const motion = useAnimatedStyle(() => {
    const now = drag.get();
    if (!now) return { zIndex: 0, transform: [{ translateY: 0 }, { scale: 1 }] };
    const lifted = now.from === index;
    const translateY = lifted ? now.by : withTiming(shiftOf(index, now, heights), STEP_ASIDE);
    return { zIndex: lifted ? 1 : 0, transform: [{ translateY }, { scale: lifted ? 1.02 : 1 }] };
  });

  return (
    <Animated.View
      style={[styles.card, motion]}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height + ROW_GAP)}
    >
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <MoveHandle
            index={index}
            last={heights.length - 1}
            label={label}
            onMove={onMove}
            wasDragged={wasDragged}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = makeStyles((theme) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  content: { flex: 1, justifyContent: 'center' },
}));
