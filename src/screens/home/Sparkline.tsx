import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TrendLine } from '../../components/TrendLine';
import { Circle, Svg } from '../../platform/vector';
import { useTheme } from '../../styles/useTheme';

const HEIGHT = 60;
const DOT = 4.5;
/** The lowest value still has some shade under it. */
const FOOT = 8;

/** The shape of the last few values, evenly spaced. The figures beside it say the same in words. */
export function Sparkline({
  values,
  width,
}: {
  values: readonly number[];
  width: number;
}): ReactElement {
  const { accent } = useTheme();
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const spots = values.map((value, at) => ({
    x: DOT + (at / (values.length - 1)) * (width - 2 * DOT),
    y: DOT + (high > low ? (high - value) / (high - low) : 0.5) * (HEIGHT - DOT - FOOT),
  }));
  const last = spots.at(-1);
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <TrendLine spots={spots} floor={HEIGHT} />
        <Circle cx={last?.x} cy={last?.y} r={DOT} fill={accent} />
      </Svg>
    </View>
  );
}
