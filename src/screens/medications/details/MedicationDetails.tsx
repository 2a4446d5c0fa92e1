import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getMedicationTiming } from '../../../../domain/medications/medicationEdits.ts';
import {
  getMedicationStatus,
  isMedicationActiveOnDate,
} from '../../../../domain/medications/medicationStatus.ts';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { StackHeader } from '../../../components/layout/StackHeader';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import type { StoredMedication } from '../../../services/medications/useDayDoses';
import { useReminderSettings } from '../../../services/reminders/useReminderSettings';
import { ReminderStatusBanner } from '../reminders/ReminderStatusBanner';
import { ReminderSwitch } from '../reminders/ReminderSwitch';
import { MedicationActions } from './MedicationActions';
import { MedicationHistory } from './MedicationHistory';
import { MedicationSummaryCard } from './MedicationSummaryCard';
import { RecentDosesCard } from './RecentDosesCard';

export function MedicationDetails({ medication }: { medication: StoredMedication }): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const today = useToday();
  const { medicationIds, setMedicationReminder } = useReminderSettings();
  const medicationId = medication.id;
  const isStopped = getMedicationStatus(medication, today) === 'stopped';
  const isAsNeeded = getMedicationTiming(medication).kind === 'asNeeded';
  const canRemind = !isStopped && !isAsNeeded;
  const hasReminder = canRemind && medicationIds.includes(medicationId);

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={translate('medications.details.title')}
          subtitle={profile.name}
          action={
            <IconButton
              icon="create-outline"
              label={translate('medications.editor.editTitle')}
              onPress={() => navigation.navigate('MedicationEditor', { medicationId })}
            />
          }
        />
      }
    >
      <MedicationSummaryCard medication={medication} today={today} />
      {isAsNeeded && isMedicationActiveOnDate(medication, today) && (
        <Button
          variant="secondary"
          icon="add"
          isCompact
          label={translate('medications.doseEditor.addTitle')}
          onPress={() => navigation.navigate('DoseEditor', { date: today, medicationId })}
        />
      )}
      {canRemind && (
        <ReminderSwitch
          isOn={hasReminder}
          onChange={(isOn) => setMedicationReminder(medicationId, isOn)}
        />
      )}
      {hasReminder && <ReminderStatusBanner />}
      <RecentDosesCard medication={medication} today={today} />
      <MedicationHistory medication={medication} />
      <MedicationActions medication={medication} isStopped={isStopped} />
    </ScreenLayout>
  );
}
