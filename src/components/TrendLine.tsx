import type { ReactElement } from 'react';
import { Path } from '../platform/vector';
import { useTheme } from '../styles/useTheme';

export interface Spot {
  x: number;
  y: number;
}

export const pathThrough = (spots: readonly Spot[]): string =>
  `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** Inside an `Svg`: a line through one or more spots, shaded down to `floor`. */
export function TrendLine({
  spots,
  floor,
}: {
  spots: readonly Spot[];
  floor: number;
}): ReactElement {
  const { primary } = useTheme();
  const line = pathThrough(spots);
  return (
    <>
      <Path d={`${line}V${floor}H${spots[0]?.x}Z`} fill={primary} fillOpacity={0.13} />
      <Path
        d={line}
        fill="none"
        stroke={primary}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}
