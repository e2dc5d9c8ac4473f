import { useMemo, useState, type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { layOutChart, nearestMark } from '../../domain/rankChart';
import type { ScoredStep } from '../../domain/ranks';
import { radius } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { useFormat } from '../../context/useFormat';
import { DATE_WIDTH, RankAxes } from './RankAxes';
import { fractionAt, RankPlot } from './RankPlot';
import { StepSummary } from './StepSummary';

const MOVES: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
};

/** Points over time, for two or more steps. A tap, a hover or an arrow key reads one out. */
export function RankChart({ steps }: { steps: readonly ScoredStep[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const height = useIsWide() ? 230 : 160;
  const [width, setWidth] = useState(0);
  // New steps, such as an entry just saved, bring the readout back to the latest.
  const [choice, setChoice] = useState<{ among: typeof steps; at: number }>();
  const room = Math.max(2, Math.floor(width / DATE_WIDTH));
  const layout = useMemo(() => layOutChart(steps, room), [steps, room]);
  const at = choice?.among === steps ? choice.at : steps.length - 1;
  const chosen = layout.marks[at];
  if (!chosen) return null;

  const choose = (next: number): void => {
    if (next !== at && steps[next]) setChoice({ among: steps, at: next });
  };
  const point = (x: number, y: number): void =>
    choose(
      layout.marks.indexOf(nearestMark(layout.marks, fractionAt(x, width), fractionAt(y, height))),
    );
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    point(nativeEvent.locationX, nativeEvent.locationY);
  const onKeyDown = (event: KeyboardEvent): void => {
    const move = MOVES[event.key];
    if (!move) return;
    event.preventDefault();
    choose(at + move);
  };

  const { points, rankLabel, date } = chosen.step;
  return (
    <>
      <StepSummary step={chosen.step} />
      <RankAxes layout={layout} width={width} height={height}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('progress.chart')}
          aria-valuemin={1}
          aria-valuemax={steps.length}
          aria-valuenow={at + 1}
          aria-valuetext={t('progress.reading', {
            points,
            rank: rankLabel,
            date: format.day(date),
          })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            choose(at + (MOVES[nativeEvent.actionName] ?? 0))
          }
          onKeyDown={onKeyDown}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
          onPointerMove={({ nativeEvent }) => point(nativeEvent.offsetX, nativeEvent.offsetY)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.surface, { height }]}
        >
          <View style={styles.drawing}>
            {width > 0 && (
              <RankPlot layout={layout} chosen={chosen} width={width} height={height} />
            )}
          </View>
        </View>
      </RankAxes>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.sm },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
