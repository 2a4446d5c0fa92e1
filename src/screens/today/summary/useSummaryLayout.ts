import { useWindowDimensions } from 'react-native';

const RING_SIZE = { regular: 132, compact: 116 };
/** Window widths at the default font size. */
const MIN_WIDTH = { sideBySide: 300, regularRing: 360 };
const MAX_BAR_COUNT = { besideRing: 4, besideRegularRing: 2 };

type SummaryLayout = {
  ringSize: number;
  /** The number of bars beside the ring. The others take the card's full width below it. */
  besideRingCount: number;
};

export function useSummaryLayout(barCount: number): SummaryLayout {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth < MIN_WIDTH.sideBySide)
    return { ringSize: RING_SIZE.regular, besideRingCount: 0 };

  const isCompact =
    scaledWidth < MIN_WIDTH.regularRing || barCount > MAX_BAR_COUNT.besideRegularRing;
  return {
    ringSize: isCompact ? RING_SIZE.compact : RING_SIZE.regular,
    besideRingCount: MAX_BAR_COUNT.besideRing,
  };
}
