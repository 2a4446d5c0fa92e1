import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { AppText } from '../AppText';
import type { ChartReading, Plot } from './chartLayout';
import { MAX_CHART_TEXT_SCALE } from './useChartTextScale';

type ChartTooltipProps = { reading: ChartReading; plot: Plot };

/** Is positioned on the wider side of the selected point, so that it never covers that point. */
export function ChartTooltip({ reading, plot }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const x = plot.scaleX(reading.x);
  const position =
    x < plot.right / 2
      ? { left: x + SPACING.xs, maxWidth: plot.right - x - SPACING.xs }
      : { right: plot.right - x + SPACING.xs, maxWidth: x - SPACING.xs };

  return (
    <View role="status" aria-live="polite" style={[styles.tooltip, position]}>
      <AppText variant="secondaryStrong" maxFontSizeMultiplier={MAX_CHART_TEXT_SCALE}>
        {reading.title}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_CHART_TEXT_SCALE}>
        {reading.detail}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    pointerEvents: 'none',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.raised,
  },
}));
