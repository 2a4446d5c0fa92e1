import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../domain/dates/localDate.ts';
import { MEALS, type FoodEntry, type Meal } from '../../../domain/diary/foodEntry.ts';
import { Button } from '../../components/Button';
import { DateField } from '../../components/forms/DateField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatMealName } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { useToday } from '../../services/diary/useToday';
import { useCopyEntries } from './useCopyEntries';

type CopyFormProps = {
  entries: readonly FoodEntry[];
  sourceDate: LocalDate;
  /** Omitted for a whole day, whose entries keep their meals. */
  sourceMeal?: Meal;
  onCopied: (targetDate: LocalDate) => void;
};

export function CopyForm({
  entries,
  sourceDate,
  sourceMeal,
  onCopied,
}: CopyFormProps): ReactElement {
  const today = useToday();
  const copyEntries = useCopyEntries();
  const isWholeOfToday = sourceDate === today && !sourceMeal;
  const [date, setDate] = useState(isWholeOfToday ? addDays(today, -1) : today);
  const [meal, setMeal] = useState(sourceMeal);

  async function submitCopy(): Promise<void> {
    await copyEntries(entries, { date, meal });
    onCopied(date);
  }

  return (
    <>
      <DateField
        label={translate('today.copy.date')}
        value={date}
        maximumDate={today}
        onChange={setDate}
      />
      {meal && (
        <SegmentedControl
          label={translate('logging.meal')}
          options={MEALS.map((option) => ({ value: option, label: formatMealName(option) }))}
          value={meal}
          onChange={setMeal}
        />
      )}
      <Button
        label={translate('today.copy.submit', { count: entries.length })}
        onPress={submitCopy}
      />
    </>
  );
}
