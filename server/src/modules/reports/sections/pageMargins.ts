import { TOTAL_LEGEND } from '../format/formatNutrients.ts';
import { formatDate, formatDateRange, joinDetails } from '../format/formatValues.ts';
import { countPages, drawRule, type Pdf } from '../pdf/document.ts';
import { drawText } from '../pdf/text.ts';
import { COLORS, CONTENT_WIDTH, PAGE } from '../pdf/theme.ts';
import type { ReportData } from '../reportData.ts';

const HEADER_Y = 30;
const FOOTER_Y = PAGE.bottom + 14;
const FOOTER_LINE_HEIGHT = 11;

/** Draws the current page's running header and footer. */
export function drawPageMargins(
  pdf: Pdf,
  { profile, range, today, clock }: ReportData,
  pageCount: number,
): void {
  const pageNumber = countPages(pdf);
  const box = { x: PAGE.left, width: CONTENT_WIDTH };
  const notice = joinDetails(
    `Made ${formatDate(today)} with Plumtally from self-reported records and limits`,
    `Times in ${clock.zoneName}`,
  );

  const title = pageNumber === 1 ? 'DIET AND HEALTH REPORT' : profile.name;
  drawText(pdf, title, 'label', { ...box, y: HEADER_Y });
  const subject = pageNumber === 1 ? 'Plumtally' : formatDateRange(range);
  drawText(pdf, subject, 'caption', { ...box, y: HEADER_Y, align: 'right' });
  drawRule(pdf, HEADER_Y + 13, COLORS.accent, 1);

  drawRule(pdf, FOOTER_Y - 5);
  drawText(pdf, TOTAL_LEGEND, 'caption', { ...box, y: FOOTER_Y });
  const y = FOOTER_Y + FOOTER_LINE_HEIGHT;
  drawText(pdf, notice, 'caption', { ...box, y });
  drawText(pdf, `Page ${pageNumber} of ${pageCount}`, 'label', { ...box, y, align: 'right' });
}
