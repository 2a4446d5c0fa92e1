import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { toInstant, toLocalTime } from '../../../domain/dates/localDate.ts';
import { MOOD_SYMPTOM_LIMITS } from '../../../domain/wellbeing/moodSymptomEntry.ts';
import { AppText } from '../../components/AppText';
import { DateTimeRow } from '../../components/forms/DateTimeRow';
import { FieldError } from '../../components/forms/FieldError';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useIsPatient } from '../../services/data/useIsPatient';
import type { LocalRecord } from '../../storage/recordTypes';
import { DeleteRecordButton } from '../records/DeleteRecordButton';
import { createMoodFormValues, moodFormSchema, toMoodFormValues } from './moodForm';
import { MoodPicker } from './MoodPicker';
import { SeverityCard } from './SeverityCard';
import { SymptomChips } from './SymptomChips';
import { useSaveMoodEntry } from './useSaveMoodEntry';

type MoodEntryFormProps = { entry?: LocalRecord<'mood-symptom-entries'>; date?: LocalDate };

export function MoodEntryForm({ entry, date }: MoodEntryFormProps): ReactElement {
  const { name } = useCurrentProfile();
  const isPatient = useIsPatient();
  const { control, handleSubmit, formState } = useSchemaForm(
    moodFormSchema,
    entry ? toMoodFormValues(entry) : createMoodFormValues(new Date(), date),
  );
  const mood = useController({ control, name: 'mood' }).field;
  const symptoms = useController({ control, name: 'symptoms' }).field;
  const timing = useController({ control, name: 'timing' }).field;
  const note = useWatch({ control, name: 'note' });
  const { errors, isDirty } = formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const saveMoodEntry = useSaveMoodEntry(entry, leaveScreen);
  const { mood: contentError, ...fieldErrors } = errors;

  return (
    <FormScreen
      title={translate('mood.title')}
      subtitle={name}
      onSubmit={handleSubmit(saveMoodEntry)}
      submitError={contentError?.message}
      fieldErrors={fieldErrors}
    >
      <AppText variant="title" role="heading" aria-level={2}>
        {translate(isPatient ? 'mood.ownQuestion' : 'mood.question', { name })}
      </AppText>
      <MoodPicker value={mood.value} onChange={mood.onChange} />
      <SectionLabel label={translate('mood.symptoms')} />
      <SymptomChips value={symptoms.value} onChange={symptoms.onChange} />
      <FieldError message={errors.symptoms?.message} />
      {symptoms.value.length > 0 && (
        <SeverityCard value={symptoms.value} onChange={symptoms.onChange} />
      )}
      <FormTextField
        control={control}
        name="note"
        label={translate('common.note')}
        hint={translate('mood.characterCount', {
          length: note.length,
          maxLength: MOOD_SYMPTOM_LIMITS.noteLength,
        })}
        multiline
      />
      <DateTimeRow
        value={{ date: timing.value.localDate, time: toLocalTime(new Date(timing.value.at)) }}
        onChange={(value) =>
          timing.onChange({ localDate: value.date, at: toInstant(value.date, value.time) })
        }
        error={errors.timing?.message}
      />
      {entry && (
        <DeleteRecordButton
          collection="mood-symptom-entries"
          id={entry.id}
          messageScope="mood.deletion"
          onDeleted={leaveScreen}
        />
      )}
    </FormScreen>
  );
}
