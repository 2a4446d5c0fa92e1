import { useState, type ReactElement } from 'react';
import {
  findAnalyteCode,
  getAnalyteKey,
  listAnalyteCodes,
} from '../../../../domain/labs/analytes.ts';
import { LAB_RESULT_LIMITS } from '../../../../domain/labs/labResult.ts';
import { PickerField } from '../../../components/forms/PickerField';
import { formatAnalyte } from '../../../i18n/formatLab';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { SuggestionSheet } from '../../records/SuggestionSheet';
import type { LabHistory } from './measurementValues';

type AnalyteFieldProps = {
  value: string;
  error?: string;
  history: LabHistory;
  onChange: (analyte: string) => void;
};

function listOwnAnalytes({ results }: LabHistory): string[] {
  const analytes = results
    .map(({ analyte }) => analyte)
    .filter((analyte) => !findAnalyteCode(analyte));
  return [...new Map(analytes.map((analyte) => [getAnalyteKey(analyte), analyte])).values()];
}

export function AnalyteField({ value, error, history, onChange }: AnalyteFieldProps): ReactElement {
  const { condition } = useCurrentProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerField
        label={translate('labs.editor.analyte')}
        placeholder={translate('labs.editor.chooseAnalyte')}
        valueText={value ? formatAnalyte(value) : null}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SuggestionSheet
          title={translate('labs.editor.chooseAnalyte')}
          searchLabel={translate('labs.editor.searchAnalytes')}
          suggestions={[...listAnalyteCodes(condition), ...listOwnAnalytes(history)]}
          maxLength={LAB_RESULT_LIMITS.analyteLength}
          resolveText={(text) => findAnalyteCode(text) ?? text}
          formatValue={formatAnalyte}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
