import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { listReportedDiagnoses } from '../../../domain/reports/reportedDiagnoses.ts';
import { listReportedMedications } from '../../../domain/reports/reportedMedications.ts';
import type { ReportSection } from '../../../domain/reports/reportSections.ts';
import { combineQueries, mapQuery, type LocalQuery } from '../../services/data/localQuery';
import { useRecords } from '../../services/data/useRecords';

/** Counts what each section would hold, from the records on this phone. */
export function useSectionCounts(range: DateRange): LocalQuery<Record<ReportSection, number>> {
  const query = combineQueries({
    foodEntries: useRecords('food-entries', range),
    labResults: useRecords('lab-results', range),
    medications: useRecords('medications'),
    doseEntries: useRecords('dose-entries', range),
    diagnoses: useRecords('diagnoses'),
    moodEntries: useRecords('mood-symptom-entries', range),
    activities: useRecords('daily-activities', range),
  });

  return mapQuery(query, (records) => ({
    intake: new Set(records.foodEntries.map(({ localDate }) => localDate)).size,
    labs: records.labResults.length,
    medications: listReportedMedications(records.medications, records.doseEntries, range).length,
    diagnoses: listReportedDiagnoses(records.diagnoses, range).length,
    mood: records.moodEntries.length,
    activity: new Set(records.activities.map(({ date }) => date)).size,
    foodDiary: records.foodEntries.length,
  }));
}
