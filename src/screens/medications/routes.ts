import type { LocalDate, LocalTime } from '../../../domain/dates/dateTypes.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';
import { MedicationScreen } from './details/MedicationScreen';
import { DoseEditorScreen } from './doseEditor/DoseEditorScreen';
import { DosesScreen } from './doses/DosesScreen';
import { MedicationEditorScreen } from './editor/MedicationEditorScreen';
import { BloodSampleReminderScreen } from './reminders/BloodSampleReminderScreen';
import { StoppedMedicationsScreen } from './StoppedMedicationsScreen';

export type MedicationsParams = {
  /** `time` is the scheduled time of the reminder that opened the screen. */
  Doses: { date?: LocalDate; time?: LocalTime } | undefined;
  DoseEditor: { doseEntryId: string } | { date: LocalDate; medicationId?: string };
  MedicationEditor: { medicationId?: string } | undefined;
  Medication: { medicationId: string };
  StoppedMedications: undefined;
  BloodSampleReminder: undefined;
};

export const medicationsScreens: ScreenComponents<MedicationsParams> = {
  Doses: DosesScreen,
  DoseEditor: DoseEditorScreen,
  MedicationEditor: MedicationEditorScreen,
  Medication: MedicationScreen,
  StoppedMedications: StoppedMedicationsScreen,
  BloodSampleReminder: BloodSampleReminderScreen,
};
