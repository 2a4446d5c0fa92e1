import { buffer } from 'node:stream/consumers';
import type { ReportSection } from '../../../../domain/reports/reportSections.ts';
import { formatDateRange } from './format/formatValues.ts';
import { countPages, createPdf, type Pdf } from './pdf/document.ts';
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

function drawPages(pdf: Pdf, data: ReportData): void {
  pdf.addPage();
  drawPatientHeader(pdf, data);
  for (const [section, drawBlock] of BLOCKS) {
    if (data.sections.includes(section)) drawBlock(pdf, data);
  }
}

/** A first pass counts the pages, since pdfkit's `bufferPages` keeps them all in memory. */
export function renderReport(data: ReportData): Promise<Buffer> {
  const title = `${data.profile.name}, ${formatDateRange(data.range)}`;
  const textWidths = new Map<string, number>();
  const layoutPdf = createPdf(title, { isLayoutOnly: true, textWidths });
  drawPages(layoutPdf, data);
  const pageCount = countPages(layoutPdf);

  const pdf = createPdf(title, { isLayoutOnly: false, textWidths });
  pdf.on('pageAdded', () => drawPageMargins(pdf, data, pageCount));
  drawPages(pdf, data);
  pdf.end();
  return buffer(pdf);
}
