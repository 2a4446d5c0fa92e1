import { formatDate } from '../format/formatValues.ts';
import { drawEmptySection, drawHeading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const TITLE = 'Diagnoses';

const COLUMNS: Column[] = [
  { title: 'Diagnosis', width: 200 },
  { title: 'Diagnosed', width: 80 },
  { title: 'Note' },
];

export function drawDiagnosisSection(pdf: Pdf, { diagnoses }: ReportData): void {
  if (diagnoses.length === 0) return drawEmptySection(pdf, TITLE, 'No diagnoses are recorded.');

  const rows = diagnoses.map(({ name, diagnosedAt, note }): Row => ({
    cells: [{ text: name, style: 'strong' }, diagnosedAt ? formatDate(diagnosedAt) : '–', note],
  }));
  drawHeading(pdf, { title: TITLE });
  drawTable(pdf, TITLE, COLUMNS, rows);
}
