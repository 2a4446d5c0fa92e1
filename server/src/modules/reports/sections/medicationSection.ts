import type { DateRange } from '../../../../../domain/dates/dateTypes.ts';
import {
  countDosesInRange,
  countUnrecordedDoses,
} from '../../../../../domain/medications/doseCounts.ts';
import type { IdentifiedMedication } from '../../../../../domain/medications/medication.ts';
import {
  listDoseDeviations,
  type DoseDeviation,
} from '../../../../../domain/reports/doseDeviations.ts';
import { listRegimenPeriods } from '../../../../../domain/reports/regimenPeriods.ts';
import { formatRegimen } from '../format/formatRegimen.ts';
import { formatCount, formatDateRange, formatNumber, joinDetails } from '../format/formatValues.ts';
import { drawHeading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const TITLE = 'Medication doses';

const COLUMNS: Column[] = [
  { title: 'Medication and dates', width: 130 },
  { title: 'Dose and schedule' },
  { title: 'Due', width: 36, align: 'right' },
  { title: 'Given', width: 36, align: 'right' },
  { title: 'Skipped', width: 44, align: 'right' },
  { title: 'No record', width: 50, align: 'right' },
  { title: 'Extra', width: 36, align: 'right' },
];

function createDeviationRow({ dose, note, dates }: DoseDeviation): Row {
  const [from = '', to = from] = [dates[0], dates.at(-1)];
  const text = joinDetails(`${formatCount(dates.length, 'dose')} given in another amount`, dose);
  return { cells: [formatDateRange({ from, to }), { text, style: 'strong', details: [note] }] };
}

function createRows({ doseEntries, range }: ReportData, medication: IdentifiedMedication): Row[] {
  const countDoses = (dates: DateRange) => countDosesInRange(medication, doseEntries, dates);
  function formatCounts(dates: DateRange): string[] {
    const doseCounts = countDoses(dates);
    const { dueCount, givenCount, skippedCount, unscheduledCount } = doseCounts;
    const counts = [dueCount, givenCount, skippedCount, countUnrecordedDoses(doseCounts)];
    const scheduledCounts = counts.map((count) => (dueCount > 0 ? formatNumber(count) : '–'));
    return [...scheduledCounts, formatNumber(unscheduledCount)];
  }

  const periods = listRegimenPeriods(medication, doseEntries, range);
  const { duplicateCount } = countDoses(range);
  const header: Row = {
    isGroupHeader: true,
    firstCellSpan: 2,
    cells: [medication.name, ...formatCounts(range)].map((text) => ({ text, style: 'strong' })),
    note: joinDetails(
      periods.length === 0 && `Stopped or deleted; last recorded dose ${medication.dose}`,
      duplicateCount > 0 && `${formatCount(duplicateCount, 'dose')} recorded more than once`,
      medication.note,
    ),
  };
  const periodRows = periods.map(({ value: regimen, ...period }) => ({
    cells: [
      formatDateRange(period),
      formatRegimen(regimen, medication),
      ...(periods.length > 1 ? formatCounts(period) : []),
    ],
  }));
  return [
    header,
    ...periodRows,
    ...listDoseDeviations(medication, doseEntries).map(createDeviationRow),
  ];
}

export function drawMedicationSection(pdf: Pdf, data: ReportData): void {
  if (data.medications.length === 0) return;

  drawHeading(pdf, {
    title: TITLE,
    description:
      'A dose with no record may have been given, or may be due later today. Extra doses were given as needed or outside the schedule.',
  });
  const rows = data.medications.flatMap((medication) => createRows(data, medication));
  drawTable(pdf, TITLE, COLUMNS, rows);
}
