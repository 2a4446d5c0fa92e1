import {
  selectDailyMetrics,
  type DailyMetrics,
} from '../../../../domain/activity/selectDailyMetrics.ts';
import type { DateRange, LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { Diagnosis } from '../../../../domain/diagnoses/diagnosis.ts';
import { summarizeDays, type DaySummary } from '../../../../domain/diary/daySummary.ts';
import { containsMedicalFormula } from '../../../../domain/foods/nutrientAmounts.ts';
import { findWeightKgOnDate, type BodyWeight } from '../../../../domain/labs/findWeightKgOnDate.ts';
import { buildLabSeries, type LabSeries } from '../../../../domain/labs/labSeries.ts';
import type { DoseEntry } from '../../../../domain/medications/doseEntry.ts';
import type { IdentifiedMedication } from '../../../../domain/medications/medication.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import type { LimitSet } from '../../../../domain/profiles/limitSet.ts';
import type { ProfileFields } from '../../../../domain/profiles/profile.ts';
import type { CollectionName } from '../../../../domain/records/collections.ts';
import { listLimitPeriods } from '../../../../domain/reports/limitPeriods.ts';
import type { Period } from '../../../../domain/reports/periods.ts';
import { listReportedDiagnoses } from '../../../../domain/reports/reportedDiagnoses.ts';
import { listReportedMedications } from '../../../../domain/reports/reportedMedications.ts';
import { listMonitoredNutrients } from '../../../../domain/reports/reportedNutrients.ts';
import type { ReportSection } from '../../../../domain/reports/reportSections.ts';
import type { MoodSymptomEntry } from '../../../../domain/wellbeing/moodSymptomEntry.ts';
import type { Queryable } from '../../db/pool.ts';
import { listRecords } from '../records/recordReads.repository.ts';
import { createWallClock, type WallClock } from './format/wallClock.ts';
import type { ReportBody } from './reports.schemas.ts';

export type ReportRequest = ReportBody & { profile: ProfileFields & { id: string } };

/** What the sections print. It is already restricted to `range`. */
export type ReportData = {
  profile: ProfileFields;
  range: DateRange;
  sections: ReportSection[];
  clock: WallClock;
  today: LocalDate;
  days: DaySummary[];
  sickDates: Set<LocalDate>;
  monitoredNutrients: TrackedNutrientKey[];
  /** False if no entry holds medical formula, which can mean that the family does not log it. */
  hasFormula: boolean;
  hasUncountedFoods: boolean;
  limitPeriods: Period<LimitSet | null>[];
  labSeries: LabSeries[];
  weight: BodyWeight | null;
  medications: IdentifiedMedication[];
  doseEntries: DoseEntry[];
  diagnoses: Diagnosis[];
  moodEntries: MoodSymptomEntry[];
  dailyMetrics: DailyMetrics[];
};

export async function loadReportData(
  database: Queryable,
  { profile, from, to, sections, ...zone }: ReportRequest,
  now: Date,
): Promise<ReportData> {
  const range = { from, to };
  const clock = createWallClock(zone);
  const today = clock.getDate(now.toISOString());
  const listInRange = <Name extends CollectionName>(collection: Name) =>
    listRecords(database, profile.id, collection, range);

  // The limits in force on the first day can date from before the range.
  const limitSets = await listRecords(database, profile.id, 'limit-sets');
  const entries = await listInRange('food-entries');
  const dayStatuses = await listInRange('day-statuses');
  const labResults = await listInRange('lab-results');
  const doseEntries = await listInRange('dose-entries');
  const days = summarizeDays({ entries, limitSets, dayStatuses }, range, today);

  return {
    profile,
    range,
    sections,
    clock,
    today,
    days,
    sickDates: new Set(days.filter((day) => day.dayStatus === 'sick').map((day) => day.date)),
    monitoredNutrients: listMonitoredNutrients(days, profile.trackedNutrients),
    hasFormula: entries.some(({ nutrients }) => containsMedicalFormula(nutrients)),
    hasUncountedFoods: entries.some(({ isCounted }) => !isCounted),
    limitPeriods: listLimitPeriods(days),
    labSeries: buildLabSeries(labResults, profile),
    weight: findWeightKgOnDate(labResults, to),
    medications: listReportedMedications(await listInRange('medications'), doseEntries, range),
    doseEntries,
    diagnoses: listReportedDiagnoses(await listInRange('diagnoses'), range),
    moodEntries: await listInRange('mood-symptom-entries'),
    dailyMetrics: selectDailyMetrics(await listInRange('daily-activities')),
  };
}
