import { isBodyMeasurement } from '../../../../../domain/labs/analytes.ts';
import type { LabPoint, LabSeries } from '../../../../../domain/labs/labSeries.ts';
import { CHART_BLOCK_HEIGHT } from '../charts/chartFrame.ts';
import { drawLabChart } from '../charts/labChart.ts';
import { formatDate, joinDetails } from '../format/formatValues.ts';
import {
  createResultCell,
  createStatusCell,
  formatSeriesName,
  formatTargetRange,
} from '../format/labCells.ts';
import { DAY_STATUS_NAMES, NUTRIENT_NAMES, SPECIMEN_NAMES } from '../format/labels.ts';
import { drawHeading, drawSubheading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Cell } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';
import { createPreSampleCells, getPreSampleNutrient } from './preSampleCells.ts';

const PRE_SAMPLE_TITLES = ['3 days before', '2 days before', '1 day before'];
const PRE_SAMPLE_COLUMN_WIDTH = 102;

function hasChart({ points, analyte }: LabSeries): boolean {
  return points.length > 1 && !isBodyMeasurement(analyte);
}

function createResultCells({ sickDates }: ReportData, point: LabPoint, unit: string): Cell[] {
  const { takenAt, specimen } = point.result;
  const context = [
    specimen && SPECIMEN_NAMES[specimen],
    sickDates.has(takenAt) && DAY_STATUS_NAMES.sick,
  ];
  const target = formatTargetRange(point);
  return [
    { text: formatDate(takenAt), details: context.map((detail) => detail || '') },
    createResultCell(point, unit),
    { ...createStatusCell(point), details: [target && `Target ${target}`] },
  ];
}

function drawSeries(pdf: Pdf, data: ReportData, series: LabSeries): void {
  const { analyte, unit, points } = series;
  const showsDiet = data.sections.includes('intake') && !isBodyMeasurement(analyte);
  const nutrient = getPreSampleNutrient(data, analyte);
  const dietColumns = PRE_SAMPLE_TITLES.map((title): Column => ({
    title,
    subtitle: `${NUTRIENT_NAMES[nutrient].full} intake`,
    width: PRE_SAMPLE_COLUMN_WIDTH,
  }));
  const columns: Column[] = [
    { title: 'Date', width: 64 },
    { title: 'Result', width: 78 },
    { title: points.some(({ status }) => status !== 'noRange') ? 'Status' : '' },
    ...(showsDiet ? dietColumns : []),
  ];
  const rows = points.toReversed().map((point) => ({
    cells: [
      ...createResultCells(data, point, unit),
      ...(showsDiet ? createPreSampleCells(data, point.result.takenAt, nutrient) : []),
    ],
    note: point.result.note,
  }));

  const title = joinDetails(formatSeriesName(series), unit);
  drawSubheading(pdf, {
    title,
    keptHeight: hasChart(series) ? CHART_BLOCK_HEIGHT : 80,
  });
  if (hasChart(series)) drawLabChart(pdf, data, series);
  drawTable(pdf, title, columns, rows);
}

export function drawLabSection(pdf: Pdf, data: ReportData): void {
  const [firstSeries] = data.labSeries;
  if (!firstSeries) return;

  drawHeading(pdf, {
    title: 'Lab results',
    description: data.sections.includes('intake')
      ? 'Latest first, each with the counted intake on the three days before the sample. ▲ marks an intake over its limit.'
      : 'Latest first.',
    keptHeight: hasChart(firstSeries) ? CHART_BLOCK_HEIGHT + 45 : 130,
  });
  for (const series of data.labSeries) drawSeries(pdf, data, series);
}
