import { useClampedFontScale } from '../useClampedFontScale';

/** Above this, the axis labels would leave a narrow phone too little width for the plot. */
export const MAX_CHART_TEXT_SCALE = 1.5;

/** SVG text ignores the system font size, so charts apply it themselves. */
export function useChartTextScale(): number {
  return useClampedFontScale(MAX_CHART_TEXT_SCALE);
}
