export const REPORT_SECTIONS = [
  'intake',
  'labs',
  'medications',
  'diagnoses',
  'mood',
  'activity',
  'foodDiary',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** Returns each of `sections` once, in the order of `REPORT_SECTIONS`. */
export function sortReportSections(sections: readonly ReportSection[]): ReportSection[] {
  return REPORT_SECTIONS.filter((section) => sections.includes(section));
}
