import { useState } from 'react';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import {
  createQuickAddContent,
  createUnmeasuredContent,
  type EntryContent,
} from '../../../../domain/foods/createEntry.ts';
import type { StoredNutrientKey } from '../../../../domain/foods/nutrientAmounts.ts';
import { findTypedNutrient, listQuickAddNutrients } from '../../../../domain/foods/quickAdd.ts';
import { toDisplayAmount } from '../../../../domain/nutrition/exchanges.ts';
import { isAminoAcid } from '../../../../domain/nutrition/nutrients.ts';
import { getPrimaryNutrient, type ProfileFields } from '../../../../domain/profiles/profile.ts';
import { formatNumberInput } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';
import { readQuickAddAmount } from './readQuickAddAmount';

export type QuickAddMode = StoredNutrientKey | 'unmeasured';

type QuickAddValues = { mode: QuickAddMode; text: string; name: string; isEstimated: boolean };

export type QuickAddInput = QuickAddValues & {
  modes: QuickAddMode[];
  canEstimate: boolean;
  /** Null while the amount is invalid. */
  content: EntryContent | null;
  error: string | undefined;
  isDirty: boolean;
  setValues: (change: Partial<QuickAddValues>) => void;
};

function getDefaultName(mode: QuickAddMode): string {
  return translate(`logging.quickAdd.${mode === 'unmeasured' ? 'unmeasuredName' : 'title'}`);
}

function getEntryValues(entry: FoodEntry, { units }: ProfileFields): QuickAddValues {
  const nutrient = findTypedNutrient(entry);
  const mode = nutrient ?? 'unmeasured';
  const amount = nutrient ? toDisplayAmount(entry.nutrients[nutrient] ?? 0, nutrient, units) : null;
  return {
    mode,
    text: formatNumberInput(amount),
    name: entry.foodName === getDefaultName(mode) ? '' : entry.foodName,
    isEstimated: mode !== 'protein_g' || Object.keys(entry.estimates).length > 0,
  };
}

export function useQuickAddInput(
  entry: FoodEntry | null,
  profile: ProfileFields,
  initialName: string,
): QuickAddInput {
  const nutrients = listQuickAddNutrients(getPrimaryNutrient(profile));
  const [initialValues] = useState<QuickAddValues>(() =>
    entry
      ? getEntryValues(entry, profile)
      : { mode: nutrients[0] ?? 'protein_g', text: '', name: initialName, isEstimated: true },
  );
  const [changes, setChanges] = useState<Partial<QuickAddValues>>({});
  const values = { ...initialValues, ...changes };
  const aminoAcids = profile.trackedNutrients.filter(isAminoAcid);

  function readContent(): Pick<QuickAddInput, 'content' | 'error'> {
    const { mode, text, name, isEstimated } = values;
    const foodName = name.trim() || getDefaultName(mode);
    const hasNewAmount = Object.keys(changes).some((key) => key !== 'name');
    if (entry && !hasNewAmount) return { content: { ...entry, foodName }, error: undefined };
    if (mode === 'unmeasured') {
      return { content: createUnmeasuredContent(foodName), error: undefined };
    }

    const { value: amount, error } = readQuickAddAmount(text, mode, profile.units);
    if (amount === null) return { content: null, error };
    const estimatedAminoAcids = isEstimated ? aminoAcids : [];
    const quickAdd = { foodName, nutrient: mode, amount, estimatedAminoAcids };
    return { content: createQuickAddContent(quickAdd), error };
  }

  return {
    ...values,
    ...readContent(),
    modes: [...new Set<QuickAddMode>([...nutrients, initialValues.mode, 'unmeasured'])],
    canEstimate: values.mode === 'protein_g' && aminoAcids.length > 0,
    isDirty: Object.keys(changes).length > 0,
    setValues: (change) => setChanges({ ...changes, ...change }),
  };
}
