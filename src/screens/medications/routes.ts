import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';

export type MedicationsParams = {
  Doses: { date?: LocalDate } | undefined;
  MedicationEditor: { medicationId?: string } | undefined;
  Medication: { medicationId: string };
  BloodSampleReminder: undefined;
};

export const medicationsScreens: Partial<ScreenComponents<MedicationsParams>> = {};
