import { TOTAL_LEGEND } from '../format/formatNutrients.ts';
import { formatDate, formatDateRange, joinDetails } from '../format/formatValues.ts';
import { drawRule, type PagePosition, type Pdf } from '../pdf/document.ts';
import { COLORS, CONTENT_WIDTH, PAGE } from '../pdf/theme.ts';
import type { ReportData } from '../reportData.ts';
import { drawText } from '../text/drawText.ts';
import { layOutText } from '../text/textLayout.ts';
import { REPLACEMENT_CHARACTER } from '../text/textRuns.ts';

const HEADER_Y = 30;
const HEADER_TITLE_WIDTH = CONTENT_WIDTH - 120;
const FOOTER_Y = PAGE.bottom + 14;
const FOOTER_LINE_HEIGHT = 11;
const REPLACEMENT_LEGEND = `${REPLACEMENT_CHARACTER} a character that this report cannot print: the full text is in the app`;

/** Draws the current page's running header and footer. */
export function drawPageMargins(
  pdf: Pdf,
  { profile, range, today, clock }: ReportData,
  { pageNumber, pageCount }: PagePosition,
): void {
  const box = { x: PAGE.left, width: CONTENT_WIDTH };
  const notice = joinDetails(
    `Made ${formatDate(today)} with Plumtally from self-reported records and limits`,
    `Times in ${clock.zoneName}`,
  );

  const title = pageNumber === 1 ? 'DIET AND HEALTH REPORT' : profile.name;
  // A long name wraps upward, away from the rule.
  const { height, lineHeight } = layOutText(pdf, title, 'label', HEADER_TITLE_WIDTH);
  const titleY = HEADER_Y + lineHeight - height;
  drawText(pdf, title, 'label', { x: PAGE.left, y: titleY, width: HEADER_TITLE_WIDTH });
  const subject = pageNumber === 1 ? 'Plumtally' : formatDateRange(range);
  drawText(pdf, subject, 'caption', { ...box, y: HEADER_Y, align: 'right' });
  drawRule(pdf, HEADER_Y + 13, COLORS.accent, 1);

  drawRule(pdf, FOOTER_Y - 5);
  drawText(pdf, TOTAL_LEGEND, 'caption', { ...box, y: FOOTER_Y });
  const y = FOOTER_Y + FOOTER_LINE_HEIGHT;
  drawText(pdf, notice, 'caption', { ...box, y });
  const position = pageCount ? `Page ${pageNumber} of ${pageCount}` : `Page ${pageNumber}`;
  drawText(pdf, position, 'label', { ...box, y, align: 'right' });
  if (pdf.hasReplacedText) {
    drawText(pdf, REPLACEMENT_LEGEND, 'caption', { ...box, y: y + FOOTER_LINE_HEIGHT });
  }
}
