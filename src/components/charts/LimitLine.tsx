import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../design/theme';
import type { Plot } from './chartLayout';

type LimitLineProps = {
  plot: Plot;
  /** The bound in force on each day of the date axis; null where there is none. */
  values: readonly (number | null)[];
};

/** A dashed line that steps on the day on which the bound changes. */
export function LimitLine({ plot, values }: LimitLineProps): ReactElement {
  const colors = useColors();
  const corners = values.flatMap((value, dayIndex) =>
    [dayIndex - 0.5, dayIndex + 0.5].map((x) => ({ x, value })),
  );
  const path = line<(typeof corners)[number]>()
    .defined(({ value }) => value !== null)
    .x(({ x }) => plot.scaleX(x))
    .y(({ value }) => plot.scaleY(value ?? 0))(corners);

  return <Path d={path ?? ''} fill="none" stroke={colors.text} strokeDasharray="4 4" />;
}
