import { calculateAgeYears } from '../../../../../domain/profiles/age.ts';
import { formatCount, formatDate, formatDateRange } from '../format/formatValues.ts';
import { CONDITION_NAMES } from '../format/labels.ts';
import { drawParagraph } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { COLORS, CONTENT_WIDTH, PAGE } from '../pdf/theme.ts';
import type { ReportData } from '../reportData.ts';
import { drawText } from '../text/drawText.ts';

/** Arabic and Indic letters descend further than Latin ones. */
const NAME_GAP = 3;
const PANEL_HEIGHT = 38;
const PANEL_PADDING = 10;

function formatAge({ profile, range }: ReportData): string {
  const ageYears = calculateAgeYears(profile.birthDate, range.to);
  return ageYears < 1 ? 'under 1 year' : formatCount(ageYears, 'year');
}

export function drawPatientHeader(pdf: Pdf, data: ReportData): void {
  const { profile, range, days } = data;
  drawParagraph(pdf, profile.name, 'title');
  pdf.y += NAME_GAP;

  const facts = [
    { label: 'CONDITION', value: CONDITION_NAMES[profile.condition], width: 180 },
    { label: 'BORN', value: `${formatDate(profile.birthDate)} (${formatAge(data)})`, width: 140 },
    {
      label: 'PERIOD',
      value: `${formatDateRange(range)} (${formatCount(days.length, 'day')})`,
      width: 190,
    },
  ];
  pdf.roundedRect(PAGE.left, pdf.y, CONTENT_WIDTH, PANEL_HEIGHT, 5).fill(COLORS.panel);
  let x = PAGE.left + PANEL_PADDING;
  for (const { label, value, width } of facts) {
    drawText(pdf, label, 'caption', { x, y: pdf.y + 8, width });
    drawText(pdf, value, 'strong', { x, y: pdf.y + 19, width });
    x += width;
  }
  pdf.y += PANEL_HEIGHT;
}
