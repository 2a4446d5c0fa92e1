import type { NutrientProgress } from '../../../../domain/diary/nutrientProgress.ts';
import { getExchangeSizeMg } from '../../../../domain/nutrition/exchanges.ts';
import type { ProfileUnits } from '../../../../domain/profiles/profile.ts';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { useScaledWindowWidth } from '../../../components/useScaledWindowWidth';
import { SIZE } from '../../../design/tokens';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

const RING_SIZE = { regular: SIZE.ring, compact: 116 };
/** The window width at the default font size. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;
const MAX_BAR_COUNT = { besideRegularRing: 2, besideCompactRing: 4 };

type SummaryLayout = {
  ringSize: number;
  /** The number of bars beside the ring. The others take the card's full width below it. */
  besideRingCount: number;
  /** True when the bars leave room beside the ring for the protein and energy totals. */
  hasTotalsBesideRing?: boolean;
};

/** A qualifier such as "at least", or an exchange size, lengthens a bar's text. */
function hasLongLabel({ nutrient, total }: NutrientProgress, units: ProfileUnits): boolean {
  return total.isIncomplete || total.hasUpperBound || getExchangeSizeMg(nutrient, units) !== null;
}

export function useSummaryLayout(progresses: readonly NutrientProgress[]): SummaryLayout {
  const { units } = useCurrentProfile();
  const scaledWidth = useScaledWindowWidth();
  const isNarrow = useIsNarrowLayout();
  const hasLongLabels = progresses.some((progress) => hasLongLabel(progress, units));
  if (scaledWidth < MIN_SIDE_BY_SIDE_WIDTH || (isNarrow && hasLongLabels)) {
    return { ringSize: RING_SIZE.regular, besideRingCount: 0 };
  }

  if (progresses.length <= MAX_BAR_COUNT.besideRegularRing) {
    const ringSize = isNarrow ? RING_SIZE.compact : RING_SIZE.regular;
    return { ringSize, besideRingCount: progresses.length, hasTotalsBesideRing: !isNarrow };
  }

  const hasBars = progresses.some(({ status }) => status !== null);
  const fitsBesideRing =
    !(isNarrow && hasBars) &&
    !hasLongLabels &&
    progresses.length <= MAX_BAR_COUNT.besideCompactRing;
  return { ringSize: RING_SIZE.compact, besideRingCount: fitsBesideRing ? progresses.length : 1 };
}
