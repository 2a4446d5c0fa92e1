import { buffer } from 'node:stream/consumers';
import type { ReportSection } from '../../../../domain/reports/reportSections.ts';
import { formatDateRange } from './format/formatValues.ts';
import { createPdf, type Pdf } from './pdf/document.ts';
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

export function renderReport(data: ReportData): Promise<Buffer> {
  const pdf = createPdf(`${data.profile.name}, ${formatDateRange(data.range)}`);
  drawPatientHeader(pdf, data);
  for (const [section, drawBlock] of BLOCKS) {
    if (data.sections.includes(section)) drawBlock(pdf, data);
  }
  drawPageMargins(pdf, data);
  pdf.end();
  return buffer(pdf);
}
