import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Axis } from './chartAxes';
import { ChartGrid } from './ChartGrid';
import { createPlot, type ChartReading, type Plot } from './chartLayout';
import { ChartTouchLayer } from './ChartTouchLayer';
import { useChartTextScale } from './useChartTextScale';

type ChartFrameProps = {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  xAxis: Axis;
  yAxis: Axis;
  readings: readonly ChartReading[];
  isScatterPlot?: boolean;
  /** Draws behind the grid. */
  renderBackground?: (plot: Plot) => ReactNode;
  renderMarks: (plot: Plot) => ReactNode;
};

/** The part that all charts share: sizing, axes, touch readings and the accessible summary. */
export function ChartFrame({
  summary,
  xAxis,
  yAxis,
  readings,
  isScatterPlot = false,
  renderBackground,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const plot = createPlot(width, xAxis, yAxis, useChartTextScale());

  return (
    <View
      style={[styles.frame, { height: plot.height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <Svg width={width} height={plot.height}>
            {renderBackground?.(plot)}
            <ChartGrid plot={plot} xAxis={xAxis} yAxis={yAxis} />
            {renderMarks(plot)}
          </Svg>
        )}
      </View>
      {/* The key clears the selection when the data changes. */}
      <ChartTouchLayer
        key={summary}
        plot={plot}
        readings={readings}
        isScatterPlot={isScatterPlot}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A tooltip in large text extends over the content below the chart.
  frame: { zIndex: 1 },
});
