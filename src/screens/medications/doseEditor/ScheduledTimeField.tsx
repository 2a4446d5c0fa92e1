import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { findFirstEntry, type ScheduledDose } from '../../../../domain/medications/dayDoses.ts';
import { Banner } from '../../../components/Banner';
import { formatLocalTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDescribeDoseEntry } from '../useDescribeDoseEntry';
import { RadioChipField } from '../RadioChipField';
import type { DoseFormValues } from './doseFormSchema';

type ScheduledTimeFieldProps = {
  control: Control<DoseFormValues>;
  /** The selected medication's doses on the form's date. */
  doses: ScheduledDose<StoredDoseEntry>[];
};

export function ScheduledTimeField({
  control,
  doses,
}: ScheduledTimeFieldProps): ReactElement | null {
  const { field } = useController({ control, name: 'scheduledTime' });
  const describeDoseEntry = useDescribeDoseEntry();
  const selectedDose = doses.find((dose) => dose.scheduledTime === field.value);
  const firstEntry = selectedDose && findFirstEntry(selectedDose);

  if (doses.length === 0) return null;

  return (
    <>
      <RadioChipField
        label={translate('medications.doseEditor.scheduledTime')}
        options={[
          { value: null, label: translate('medications.doseEditor.unscheduled') },
          ...doses.map(({ scheduledTime }) => ({
            value: scheduledTime,
            label: formatLocalTime(scheduledTime),
          })),
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      {firstEntry && (
        <Banner
          tone="violet"
          icon="copy-outline"
          message={translate('medications.doseEditor.alreadyRecorded', {
            record: describeDoseEntry(firstEntry),
          })}
        />
      )}
    </>
  );
}
