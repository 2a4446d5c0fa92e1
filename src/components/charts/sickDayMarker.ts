import { translate } from '../../i18n/translate';
import type { LegendItem } from './ChartLegend';

export const SICK_DAY_MARKER: LegendItem = {
  shape: 'cross',
  tone: 'error',
  label: translate('nutrition.dayStatuses.sick'),
};
