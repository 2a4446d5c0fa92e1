import { useState, type ReactElement } from 'react';
import { findAnalyte } from '../../../../domain/labs/analytes.ts';
import { LAB_RESULT_LIMITS } from '../../../../domain/labs/labResult.ts';
import { getUnitSymbol } from '../../../../domain/labs/labUnits.ts';
import { LAB_DISPLAY_UNITS } from '../../../../domain/profiles/profile.ts';
import type { FieldProps } from '../../../components/forms/Field';
import { PickerField } from '../../../components/forms/PickerField';
import { translate } from '../../../i18n/translate';
import { SuggestionSheet } from '../../records/SuggestionSheet';
import { listAnalyteResults, type LabHistory } from './measurementValues';

type UnitFieldProps = Pick<FieldProps, 'error' | 'style'> & {
  analyte: string;
  isUrine: boolean;
  value: string;
  history: LabHistory;
  onChange: (unit: string) => void;
};

const URINE_UNITS = ['mmol/mol creatinine'];

export function UnitField({
  analyte,
  isUrine,
  value,
  history,
  onChange,
  ...fieldProps
}: UnitFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function listUnits(): string[] {
    const listedUnits = findAnalyte(analyte)?.units ?? LAB_DISPLAY_UNITS;
    const usedUnits = listAnalyteResults(analyte, history).map(({ unit }) => getUnitSymbol(unit));
    return [...new Set([...(isUrine ? URINE_UNITS : []), ...listedUnits, ...usedUnits])];
  }

  return (
    <>
      <PickerField
        label={translate('labs.editor.unit')}
        placeholder={translate('labs.editor.chooseUnit')}
        valueText={value || null}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <SuggestionSheet
          title={translate('labs.editor.unitRequired')}
          searchLabel={translate('labs.editor.searchUnits')}
          suggestions={listUnits()}
          maxLength={LAB_RESULT_LIMITS.unitLength}
          resolveText={getUnitSymbol}
          formatValue={getUnitSymbol}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
