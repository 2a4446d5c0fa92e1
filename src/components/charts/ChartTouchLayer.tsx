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
const DRAG_THRESHOLD = 10;

/**
 * A tap or a horizontal drag selects the nearest reading, and a second tap clears it. The layer
 * does not block the native responder, so a vertical drag scrolls the page and selects nothing.
 */
export function ChartTouchLayer({
  plot,
  readings,
  isScatterPlot,
}: ChartTouchLayerProps): ReactElement {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const gestureRef = useRef({ startX: 0, isDragging: false });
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

  function startGesture({ nativeEvent }: GestureResponderEvent): void {
    gestureRef.current = { startX: nativeEvent.pageX, isDragging: false };
  }

  function moveSelection(event: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    gesture.isDragging ||= Math.abs(event.nativeEvent.pageX - gesture.startX) > DRAG_THRESHOLD;
    if (gesture.isDragging) setSelectedIndex(findTouchedIndex(event));
  }

  function toggleSelection(event: GestureResponderEvent): void {
    if (gestureRef.current.isDragging) return;
    const touchedIndex = findTouchedIndex(event);
    setSelectedIndex(touchedIndex === selectedIndex ? null : touchedIndex);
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
        onResponderGrant={startGesture}
        onResponderMove={moveSelection}
        onResponderRelease={toggleSelection}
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
