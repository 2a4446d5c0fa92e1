import { useState, type ReactElement } from 'react';
import { MAX_FOOD_NAME_LENGTH } from '../../../../domain/foods/food.ts';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { EntryFormScreen } from '../EntryFormScreen';
import { getEditedEntry, type EntrySource } from '../entrySource';
import { EntryTimingFields } from '../EntryTimingFields';
import { NutrientEffect } from '../NutrientEffect';
import { useComparableDay } from '../useComparableDay';
import { useEntryTiming } from '../useEntryTiming';
import { QuickAddAmountCard } from './QuickAddAmountCard';
import { useQuickAddInput } from './useQuickAddInput';

type QuickAddFormProps = { source: EntrySource; initialName?: string };

/** Logs an amount of one nutrient, or a meal that was not measured. */
export function QuickAddForm({ source, initialName = '' }: QuickAddFormProps): ReactElement {
  const profile = useCurrentProfile();
  const editedEntry = getEditedEntry(source);
  const input = useQuickAddInput(editedEntry, profile, initialName);
  const timing = useEntryTiming(source);
  const day = useComparableDay(timing.dateTime.date, editedEntry?.id);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draftEntry = input.content && { ...input.content, ...timing.value };

  return (
    <EntryFormScreen
      title={translate('logging.quickAdd.title')}
      source={source}
      timing={timing}
      isDirty={input.isDirty}
      content={input.content}
      onSubmit={() => setIsSubmitted(true)}
    >
      <QuickAddAmountCard
        input={input}
        error={isSubmitted ? input.error : undefined}
        autoFocus={!editedEntry}
      />
      <Card>
        {profile.trackedNutrients.map((nutrient, index) => (
          <NutrientEffect key={nutrient} {...{ nutrient, index, draftEntry, day }} />
        ))}
      </Card>
      <TextField
        label={translate('logging.quickAdd.name')}
        value={input.name}
        onChangeText={(name) => input.setValues({ name })}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <EntryTimingFields timing={timing} />
    </EntryFormScreen>
  );
}
