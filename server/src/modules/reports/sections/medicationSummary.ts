import type { DateRange } from '../../../../../domain/dates/dateTypes.ts';
import { countDosesInRange } from '../../../../../domain/medications/doseCounts.ts';
import type { IdentifiedMedication } from '../../../../../domain/medications/medication.ts';
import { isMedicationActiveOnDate } from '../../../../../domain/medications/medicationStatus.ts';
import { listRegimenPeriods } from '../../../../../domain/reports/regimenPeriods.ts';
import { formatGivenDoses, formatRegimen } from '../format/formatRegimen.ts';
import { formatDate } from '../format/formatValues.ts';
import { drawEmptySection, drawHeading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const TITLE = 'Medications';

const COLUMNS: Column[] = [
  { title: 'Medication', width: 116 },
  { title: 'Latest dose and schedule' },
  { title: 'Status', width: 122 },
  { title: 'Marked as given', width: 100, align: 'right' },
];

function describeActiveStatus(range: DateRange, latest: DateRange, periodCount: number): string {
  if (periodCount > 1) return `Changed ${formatDate(latest.from)}`;
  return latest.from > range.from ? `Started ${formatDate(latest.from)}` : 'Active throughout';
}

function createRow({ doseEntries, range }: ReportData, medication: IdentifiedMedication): Row {
  const periods = listRegimenPeriods(medication, doseEntries, range);
  const latest = periods.at(-1);
  const isActive = isMedicationActiveOnDate(medication, range.to);
  const status =
    latest &&
    (isActive
      ? describeActiveStatus(range, latest, periods.length)
      : `Stopped after ${formatDate(latest.to)}`);
  return {
    cells: [
      { text: medication.name, style: isActive ? 'strong' : 'body' },
      latest ? formatRegimen(latest.value, medication) : medication.dose,
      status ?? 'Stopped or deleted',
      formatGivenDoses(countDosesInRange(medication, doseEntries, range)),
    ],
  };
}

export function drawMedicationSummary(pdf: Pdf, data: ReportData): void {
  const { medications } = data;
  if (medications.length === 0) {
    return drawEmptySection(pdf, TITLE, 'No medications were active in this period.');
  }

  // The count tells the reader of page one whether the table continues.
  const title = `${TITLE} (${medications.length})`;
  drawHeading(pdf, { title, keptHeight: 55 });
  drawTable(
    pdf,
    TITLE,
    COLUMNS,
    medications.map((medication) => createRow(data, medication)),
  );
}
