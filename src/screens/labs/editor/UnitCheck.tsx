import type { ReactElement } from 'react';
import { isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import type { Specimen } from '../../../../domain/labs/labResult.ts';
import { findUnitWarning } from '../../../../domain/labs/unitCheck.ts';
import { AppText } from '../../../components/AppText';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { translate } from '../../../i18n/translate';
import { UnitCheckBanner } from '../UnitCheckBanner';
import type { MeasurementValues } from './labForm';
import { listAnalyteResults, readTypedResult, type LabHistory } from './measurementValues';

type UnitCheckProps = {
  measurement: MeasurementValues;
  specimen: Specimen | null;
  history: LabHistory;
  onChangeUnit: (unit: string) => void;
};

// The first digit of "240" is far below its range, so the warning waits for a pause in typing.
const DEBOUNCE_DELAY_MS = 600;

/** An analyte's first result has nothing to be compared with, so it gets a reminder instead. */
export function UnitCheck({
  measurement,
  specimen,
  history,
  onChangeUnit,
}: UnitCheckProps): ReactElement | null {
  const { analyte, unit } = measurement;
  const analyteResults = listAnalyteResults(analyte, history);
  const result = readTypedResult(measurement, specimen);
  const warning = result && findUnitWarning(result, analyteResults);
  const isWarningDue = useDebouncedValue(warning !== null, DEBOUNCE_DELAY_MS);

  if (result && warning && isWarningDue) {
    return <UnitCheckBanner result={result} warning={warning} onChangeUnit={onChangeUnit} />;
  }
  if (analyteResults.length > 0 || unit === '' || isBodyMeasurement(analyte)) return null;
  return <AppText variant="caption">{translate('labs.editor.firstUnitHint', { unit })}</AppText>;
}
