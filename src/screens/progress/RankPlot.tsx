import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { pathThrough, TrendLine, type Spot } from '../../components/TrendLine';
import type { ChartLayout, Mark } from '../../domain/rankChart';
import { useTheme } from '../../styles/useTheme';

/** Room around the outermost points for their dots. */
const PLOT_MARGIN = 12;
/** Past this many entries the dots would hide the line. */
const MOST_DOTS = 60;

/** Where a fraction of the plot falls along a side of this length. */
export const along = (fraction: number, length: number): number =>
  PLOT_MARGIN + fraction * (length - 2 * PLOT_MARGIN);

export const fractionAt = (offset: number, length: number): number =>
  (offset - PLOT_MARGIN) / (length - 2 * PLOT_MARGIN);

const diamond = ({ x, y }: Spot): string => `M${x} ${y - 8}l8 8l-8 8l-8 -8Z`;

interface Props {
  layout: ChartLayout;
  chosen: Mark;
  width: number;
  height: number;
}

/** The drawing alone: a line for each character, with the chosen entry's in front. */
export function RankPlot({ layout, chosen, width, height }: Props): ReactElement {
  const theme = useTheme();
  const place = (mark: Mark): Mark => ({
    ...mark,
    x: along(mark.x, width),
    y: along(mark.y, height),
  });
  const marks = layout.marks.map(place);
  const cursor = place(chosen);
  const front = chosen.step.character;
  const lineOf = (character: string | null): Mark[] =>
    marks.filter(({ step }) => step.character === character);
  const behind = [...new Set(marks.map(({ step }) => step.character))].filter(
    (character) => character !== front,
  );

  return (
    <Svg width={width} height={height}>
      <Path
        d={layout.pointTicks.map(({ y }) => `M0 ${along(y, height)}H${width}`).join('')}
        stroke={theme.line}
      />
      <Path
        d={behind.map(lineOf).map(pathThrough).join('')}
        fill="none"
        stroke={theme.outline}
        strokeWidth={1.5}
      />
      <TrendLine spots={lineOf(front)} floor={along(1, height)} />
      <Path
        d={`M${cursor.x} ${cursor.y}V${along(1, height)}`}
        stroke={theme.outline}
        strokeDasharray="3 3"
      />
      {marks.length <= MOST_DOTS &&
        marks.map(({ step, x, y }) => (
          <Circle
            key={step.id}
            testID="rank-point"
            cx={x}
            cy={y}
            r={3.5}
            fill={theme.card}
            stroke={step.character === front ? theme.primary : theme.outline}
            strokeWidth={2}
          />
        ))}
      <Path
        d={marks
          .filter(({ step }) => step.promoted)
          .map(diamond)
          .join('')}
        fill={theme.accent}
        stroke={theme.card}
        strokeWidth={1.5}
      />
      <Circle
        cx={cursor.x}
        cy={cursor.y}
        r={9.5}
        fill="none"
        stroke={theme.text}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
