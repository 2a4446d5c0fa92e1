import { useState, type ReactElement } from 'react';
import { MOOD_SYMPTOM_LIMITS, type Symptom } from '../../../domain/wellbeing/moodSymptomEntry.ts';
import { SEVERITY_LEVELS } from '../../../domain/wellbeing/scales.ts';
import {
  findSymptomCode,
  getSymptomKey,
  listOfferedSymptoms,
  SYMPTOM_CODES,
} from '../../../domain/wellbeing/symptoms.ts';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { formatSymptomName } from '../../i18n/formatMood';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import { SuggestionSheet } from '../records/SuggestionSheet';

type SymptomChipsProps = { value: readonly Symptom[]; onChange: (symptoms: Symptom[]) => void };

const RECENT_ENTRY_COUNT = 30;

export function SymptomChips({ value, onChange }: SymptomChipsProps): ReactElement {
  const { condition } = useCurrentProfile();
  const recentEntries = useRecords('mood-symptom-entries', {
    order: 'desc',
    limit: RECENT_ENTRY_COUNT,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recentSymptoms = recentEntries.data?.flatMap(({ symptoms }) => symptoms) ?? [];
  const offeredSymptoms = listOfferedSymptoms(condition, [...recentSymptoms, ...value]);

  function isSelected(code: string): boolean {
    return value.some((symptom) => getSymptomKey(symptom.code) === getSymptomKey(code));
  }

  function addSymptom(code: string): void {
    if (!isSelected(code)) onChange([...value, { code, severity: SEVERITY_LEVELS[0] }]);
  }

  function removeSymptom(code: string): void {
    onChange(value.filter((symptom) => getSymptomKey(symptom.code) !== getSymptomKey(code)));
  }

  return (
    <>
      <ChipRow wrap>
        {offeredSymptoms.map((code) => (
          <Chip
            key={code}
            label={formatSymptomName(code)}
            isSelected={isSelected(code)}
            onPress={() => (isSelected(code) ? removeSymptom(code) : addSymptom(code))}
          />
        ))}
        <Chip label={translate('mood.moreSymptoms')} onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      {isSheetOpen && (
        <SuggestionSheet
          title={translate('mood.moreSymptomsLabel')}
          searchLabel={translate('mood.searchSymptoms')}
          suggestions={SYMPTOM_CODES}
          maxLength={MOOD_SYMPTOM_LIMITS.codeLength}
          resolveText={(text) => findSymptomCode(text) ?? text}
          formatValue={formatSymptomName}
          onSelect={addSymptom}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
