import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import type { LabResult } from '../../../../domain/labs/labResult.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { Row } from '../../../components/layout/Row';
import { useFlexibleWidth } from '../../../components/layout/useFlexibleWidth';
import { formatAnalyte } from '../../../i18n/formatLab';
import { translate } from '../../../i18n/translate';
import { AnalyteField } from './AnalyteField';
import { ComparatorChips } from './ComparatorChips';
import type { LabFormValues, MeasurementValues } from './labForm';
import { changeUnit, createMeasurementValues, type LabHistory } from './measurementValues';
import { UnitCheck } from './UnitCheck';
import { UnitField } from './UnitField';

type MeasurementCardProps = {
  form: UseFormReturn<LabFormValues, unknown, LabResult[]>;
  index: number;
  history: LabHistory;
  onRemove?: () => void;
};

const MIN_FIELD_WIDTH = 120;

function describeRange({ originalRange, rangeLow, rangeHigh, unit }: MeasurementValues): string {
  if (!originalRange) return translate('labs.editor.rangeHint');
  const isCleared = rangeLow === '' && rangeHigh === '';
  return translate(isCleared ? 'labs.editor.rangeCleared' : 'labs.editor.rangeConverted', { unit });
}

export function MeasurementCard({
  form,
  index,
  history,
  onRemove,
}: MeasurementCardProps): ReactElement {
  const { control } = form;
  const numberFieldStyle = useFlexibleWidth(MIN_FIELD_WIDTH);
  const name = `measurements.${index}` as const;
  const [measurement, specimen] = useWatch({ control, name: [name, 'specimen'] });
  const { errors } = useFormState({ control });
  const fieldErrors = errors.measurements?.[index];
  const { analyte, unit, value, originalRange } = measurement;

  function setMeasurement(values: MeasurementValues): void {
    form.setValue(name, values, { shouldDirty: true });
  }

  function selectUnit(nextUnit: string): void {
    setMeasurement(changeUnit(measurement, nextUnit, specimen));
  }

  function changeAnalyte(nextAnalyte: string): void {
    if (nextAnalyte === analyte) return;
    setMeasurement({ ...createMeasurementValues(nextAnalyte, specimen, history), value });
  }

  return (
    <Card role="group" aria-label={formatAnalyte(analyte)}>
      <AnalyteField
        value={analyte}
        error={fieldErrors?.analyte?.message}
        history={history}
        onChange={changeAnalyte}
      />
      <Row align="flex-start" wrap>
        <FormNumberField
          control={control}
          name={`${name}.value`}
          label={translate('labs.editor.value')}
          selectTextOnFocus={false}
          style={numberFieldStyle}
        />
        <UnitField
          analyte={analyte}
          isUrine={specimen === 'urine'}
          value={unit}
          error={fieldErrors?.unit?.message}
          history={history}
          onChange={selectUnit}
          style={styles.unit}
        />
      </Row>
      <UnitCheck
        measurement={measurement}
        specimen={specimen}
        history={history}
        onChangeUnit={selectUnit}
      />
      {!isBodyMeasurement(analyte) && (
        <ComparatorChips
          valueText={value}
          onChange={(text) => setMeasurement({ ...measurement, value: text })}
        />
      )}
      <Row align="flex-start" wrap>
        {(['rangeLow', 'rangeHigh'] as const).map((bound) => (
          <FormNumberField
            key={bound}
            control={control}
            name={`${name}.${bound}`}
            label={translate(`labs.editor.${bound}`)}
            style={numberFieldStyle}
          />
        ))}
      </Row>
      <AppText variant="caption" aria-live="polite">
        {describeRange(measurement)}
      </AppText>
      {originalRange && (
        <Button
          variant="link"
          icon="arrow-undo-outline"
          label={translate('labs.editor.restoreRange', { unit })}
          onPress={() =>
            setMeasurement({ ...measurement, ...originalRange, unit, originalRange: null })
          }
        />
      )}
      {onRemove && (
        <Button
          variant="dangerLink"
          label={translate('labs.editor.removeAnalyte')}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Sized by its text, so that a long unit moves to a line of its own.
  unit: { flexGrow: 1, flexShrink: 1, minWidth: MIN_FIELD_WIDTH },
});
