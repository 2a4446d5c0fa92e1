import type { LabSeries } from '../../../../../domain/labs/labSeries.ts';
import { calculateShareInRange } from '../../../../../domain/labs/rangeStatus.ts';
import { formatCount, formatDate } from '../format/formatValues.ts';
import {
  createResultCell,
  createStatusCell,
  formatSeriesName,
  formatTargetRange,
} from '../format/labCells.ts';
import { drawEmptySection, drawHeading, drawParagraph } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const TITLE = 'Latest labs';
const MAX_ROW_COUNT = 6;

const COLUMNS: Column[] = [
  { title: 'Test' },
  { title: 'Result', width: 128 },
  { title: 'Status', width: 68 },
  { title: 'Target', width: 56 },
  { title: 'Sample date', width: 68 },
  { title: 'Results in range', width: 78, align: 'right' },
];

function createRows(series: LabSeries): Row[] {
  const results = series.points.map(({ result }) => result);
  const { inRangeCount, assessedCount } = calculateShareInRange(results);
  return series.points.slice(-1).map((latest) => ({
    cells: [
      formatSeriesName(series),
      createResultCell(latest, series.unit),
      createStatusCell(latest),
      formatTargetRange(latest),
      formatDate(latest.result.takenAt),
      assessedCount > 0 ? `${inRangeCount} of ${assessedCount}` : '',
    ],
  }));
}

export function drawLabSummary(pdf: Pdf, { labSeries }: ReportData): void {
  if (labSeries.length === 0) return drawEmptySection(pdf, TITLE, 'No lab results in this period.');

  drawHeading(pdf, { title: TITLE, keptHeight: 55 });
  drawTable(pdf, TITLE, COLUMNS, labSeries.slice(0, MAX_ROW_COUNT).flatMap(createRows));
  const omittedCount = labSeries.length - MAX_ROW_COUNT;
  if (omittedCount > 0) {
    drawParagraph(
      pdf,
      `See “Lab results” for ${formatCount(omittedCount, 'more test')}.`,
      'strong',
    );
  }
}
