import { buffer } from 'node:stream/consumers';
import type { ReportSection } from '../../../../domain/reports/reportSections.ts';
import { formatDateRange } from './format/formatValues.ts';
import { createPdf, endPdf, type Pdf } from './pdf/document.ts';
import type { ReportData } from './reportData.ts';
import { drawActivitySection } from './sections/activitySection.ts';
import { drawDailyTotalsSection } from './sections/dailyTotalsSection.ts';
import { drawDayStatusSummary } from './sections/dayStatusSummary.ts';
import { drawDiagnosisSection } from './sections/diagnosisSection.ts';
import { drawFoodDiarySection } from './sections/foodDiarySection.ts';
import { drawIntakeSection } from './sections/intakeSection.ts';
import { drawIntakeSummary } from './sections/intakeSummary.ts';
import { drawLabSection } from './sections/labSection.ts';
import { drawLabSummary } from './sections/labSummary.ts';
import { drawMedicationSection } from './sections/medicationSection.ts';
import { drawMedicationSummary } from './sections/medicationSummary.ts';
import { drawMoodSection } from './sections/moodSection.ts';
import { drawPageMargins } from './sections/pageMargins.ts';
import { drawPatientHeader } from './sections/patientHeader.ts';

/** In print order, each with the section that includes it. The longest tables come last. */
const BLOCKS: [ReportSection, (pdf: Pdf, data: ReportData) => void][] = [
  ['intake', drawIntakeSummary],
  ['intake', drawDayStatusSummary],
  ['labs', drawLabSummary],
  ['medications', drawMedicationSummary],
  ['intake', drawIntakeSection],
  ['labs', drawLabSection],
  ['medications', drawMedicationSection],
  ['diagnoses', drawDiagnosisSection],
  ['mood', drawMoodSection],
  ['activity', drawActivitySection],
  ['intake', drawDailyTotalsSection],
  ['foodDiary', drawFoodDiarySection],
];

/** About 80 pages. Beyond that, waiting for the page count takes much memory and time. */
const MAX_ROW_COUNT_WITH_PAGE_COUNT = 2500;

function estimateRowCount({ sections, days, moodEntries, labSeries }: ReportData): number {
  const foodEntries = sections.includes('foodDiary') ? days.flatMap(({ entries }) => entries) : [];
  return foodEntries.length + moodEntries.length + labSeries.flatMap(({ points }) => points).length;
}

export function renderReport(data: ReportData): Promise<Buffer> {
  const pdf = createPdf({
    title: `${data.profile.name}, ${formatDateRange(data.range)}`,
    hasPageCount: estimateRowCount(data) <= MAX_ROW_COUNT_WITH_PAGE_COUNT,
    drawMargins: (position) => drawPageMargins(pdf, data, position),
  });
  drawPatientHeader(pdf, data);
  for (const [section, drawBlock] of BLOCKS) {
    if (data.sections.includes(section)) drawBlock(pdf, data);
  }
  endPdf(pdf);
  return buffer(pdf);
}
