import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { findNearestReadingIndex, type ChartReading, type Plot } from './chartLayout';
import { ChartTooltip } from './ChartTooltip';

type ChartTouchLayerProps = {
  plot: Plot;
  readings: readonly ChartReading[];
  isScatterPlot: boolean;
};

// On a date axis the vertical distance only separates values of the same day.
const DATE_AXIS_VERTICAL_WEIGHT = 0.001;
const RING_SIZE = 16;

/** A touch or drag selects the nearest reading; a second touch on it, or a scroll, clears it. */
export function ChartTouchLayer({
  plot,
  readings,
  isScatterPlot,
}: ChartTouchLayerProps): ReactElement {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const touchedIndexRef = useRef<number | null>(null);
  const reading = selectedIndex === null ? undefined : readings[selectedIndex];

  function findTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    const touch = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    return findNearestReadingIndex(
      readings,
      plot,
      touch,
      isScatterPlot ? 1 : DATE_AXIS_VERTICAL_WEIGHT,
    );
  }

  function toggleSelection(event: GestureResponderEvent): void {
    const touchedIndex = findTouchedIndex(event);
    touchedIndexRef.current = touchedIndex;
    setSelectedIndex(touchedIndex === selectedIndex ? null : touchedIndex);
  }

  function moveSelection(event: GestureResponderEvent): void {
    const touchedIndex = findTouchedIndex(event);
    // A tap also emits small moves, which must not undo a deselection.
    if (touchedIndex !== touchedIndexRef.current) setSelectedIndex(touchedIndex);
    touchedIndexRef.current = touchedIndex;
  }

  return (
    <>
      {reading && (
        <>
          <View style={[styles.cursor, { left: plot.scaleX(reading.x), height: plot.bottom }]} />
          {isScatterPlot && (
            <View
              style={[styles.ring, { left: plot.scaleX(reading.x), top: plot.scaleY(reading.y) }]}
            />
          )}
          <ChartTooltip reading={reading} plot={plot} />
        </>
      )}
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={toggleSelection}
        onResponderMove={moveSelection}
        onResponderTerminate={() => setSelectedIndex(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.text,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
}));
