import { countDosesInRange } from '../../../../../domain/medications/doseCounts.ts';
import type { IdentifiedMedication } from '../../../../../domain/medications/medication.ts';
import { listRegimenPeriods } from '../../../../../domain/reports/regimenPeriods.ts';
import { formatGivenDoses, formatTiming } from '../format/formatRegimen.ts';
import { formatCount, formatDate, joinDetails } from '../format/formatValues.ts';
import { drawEmptySection, drawHeading, drawParagraph } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const TITLE = 'Medications';
const MAX_ROW_COUNT = 6;

const COLUMNS: Column[] = [
  { title: 'Medication', width: 138 },
  { title: 'Latest dose', width: 104 },
  { title: 'Schedule' },
  { title: 'Doses given', width: 92, align: 'right' },
];

function createRow({ doseEntries, range }: ReportData, medication: IdentifiedMedication): Row {
  const latest = listRegimenPeriods(medication, range).at(-1);
  const givenDoses = formatGivenDoses(countDosesInRange(medication, doseEntries, range));
  if (!latest) {
    const schedule = { text: 'Stopped or deleted', style: 'secondary' } as const;
    return { cells: [medication.name, medication.dose, schedule, givenDoses] };
  }

  const { dose, timing } = latest.value;
  const period = joinDetails(
    latest.from > range.from && `from ${formatDate(latest.from)}`,
    latest.to < range.to && `stopped, last day ${formatDate(latest.to)}`,
  );
  const schedule = { text: timing ? formatTiming(timing) : medication.schedule, details: [period] };
  return { cells: [{ text: medication.name, style: 'strong' }, dose, schedule, givenDoses] };
}

export function drawMedicationSummary(pdf: Pdf, data: ReportData): void {
  const { medications } = data;
  if (medications.length === 0) {
    return drawEmptySection(pdf, TITLE, 'No medications were active in this period.');
  }

  drawHeading(pdf, { title: TITLE, keptHeight: 55 });
  const rows = medications.slice(0, MAX_ROW_COUNT).map((medication) => createRow(data, medication));
  drawTable(pdf, COLUMNS, rows);
  const omittedCount = medications.length - MAX_ROW_COUNT;
  if (omittedCount > 0) {
    const count = formatCount(omittedCount, 'more medication');
    drawParagraph(pdf, `See “Medication doses” for ${count}.`, 'strong');
  }
}
