import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/useFormat';
import type { ChartLayout } from '../../domain/rankChart';
import { space } from '../../styles/theme';
import { along } from './RankPlot';

export const DATE_WIDTH = 60;
const LINE_HEIGHT = 16;
const DIGIT_WIDTH = 7;

interface Props {
  layout: ChartLayout;
  width: number;
  height: number;
  /** The plot. */
  children: ReactNode;
}

/** Tick labels around a plot. They keep their size: the readout and the history scale instead. */
export function RankAxes({ layout, width, height, children }: Props): ReactElement {
  const format = useFormat();
  const digits = Math.max(...layout.pointTicks.map(({ points }) => format.number(points).length));
  const dates: Intl.DateTimeFormatOptions = layout.monthly
    ? { month: 'short', year: 'numeric' }
    : { month: 'short', day: 'numeric' };
  return (
    <View style={styles.frame}>
      <View aria-hidden style={{ width: digits * DIGIT_WIDTH }}>
        {layout.pointTicks.map(({ points, y }) => (
          <Text
            key={points}
            variant="monoSmall"
            tone="muted"
            allowFontScaling={false}
            style={[styles.tick, { right: 0, top: along(y, height) - LINE_HEIGHT / 2 }]}
          >
            {format.number(points)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        {children}
        <View aria-hidden style={styles.dates}>
          {layout.dayTicks.map(({ day, x }) => (
            <Text
              key={day}
              centered
              variant="caption"
              tone="muted"
              allowFontScaling={false}
              style={[styles.tick, { width: DATE_WIDTH, left: along(x, width) - DATE_WIDTH / 2 }]}
            >
              {format.day(day, dates)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: space.xs },
  plot: { flex: 1 },
  dates: { height: LINE_HEIGHT },
  tick: { position: 'absolute', fontSize: 11, lineHeight: LINE_HEIGHT },
});
