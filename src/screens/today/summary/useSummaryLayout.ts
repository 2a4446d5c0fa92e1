import type { NutrientProgress } from '../../../../domain/diary/nutrientProgress.ts';
import { useScaledWindowWidth } from '../../../components/useScaledWindowWidth';

const RING_SIZE = { regular: 132, compact: 116 };
/** Window widths at the default font size. */
const MIN_WIDTH = { sideBySide: 300, regular: 360 };
const MAX_BAR_COUNT = { besideRegularRing: 2, besideCompactRing: 4 };

type SummaryLayout = {
  ringSize: number;
  /** The number of bars beside the ring. The others take the card's full width below it. */
  besideRingCount: number;
  /** True when the bars leave room beside the ring for the protein and energy totals. */
  hasTotalsBesideRing?: boolean;
};

export function useSummaryLayout(progresses: readonly NutrientProgress[]): SummaryLayout {
  const scaledWidth = useScaledWindowWidth();
  const isNarrow = scaledWidth < MIN_WIDTH.regular;
  // An incomplete bar adds "at least" and "at most" to its text.
  const hasLongLabels = progresses.some(({ total }) => total.isIncomplete);
  if (scaledWidth < MIN_WIDTH.sideBySide || (isNarrow && hasLongLabels)) {
    return { ringSize: RING_SIZE.regular, besideRingCount: 0 };
  }

  if (progresses.length <= MAX_BAR_COUNT.besideRegularRing) {
    const ringSize = isNarrow ? RING_SIZE.compact : RING_SIZE.regular;
    return { ringSize, besideRingCount: progresses.length, hasTotalsBesideRing: !isNarrow };
  }

  const fitsBesideRing =
    !isNarrow && !hasLongLabels && progresses.length <= MAX_BAR_COUNT.besideCompactRing;
  return { ringSize: RING_SIZE.compact, besideRingCount: fitsBesideRing ? progresses.length : 1 };
}
