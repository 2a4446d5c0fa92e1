import type { LabSeries } from '../../../domain/labs/labSeries.ts';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { formatSeriesName } from '../../i18n/formatLab';
import { joinDetails } from '../../i18n/joinDetails';

export function listSeriesActions(
  seriesList: readonly LabSeries[],
  selectedSeries: LabSeries | undefined,
  selectKey: (key: string) => void,
): SheetAction[] {
  return seriesList.map((series) => ({
    label: joinDetails(formatSeriesName(series), series.unit),
    isSelected: series === selectedSeries,
    onPress: () => selectKey(series.key),
  }));
}
