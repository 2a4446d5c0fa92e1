import { countDaysByAssessment } from '../../../../../domain/diary/dayAssessment.ts';
import type { DayStatusKind } from '../../../../../domain/diary/dayStatus.ts';
import { drawSwatch } from '../charts/legend.ts';
import { formatCount, formatList } from '../format/formatValues.ts';
import { ASSESSMENT_NAMES, NUTRIENT_NAMES } from '../format/labels.ts';
import { drawHeading, drawParagraph } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { ASSESSMENT_COLORS, COLORS, CONTENT_WIDTH, PAGE } from '../pdf/theme.ts';
import type { ReportData } from '../reportData.ts';
import { drawText } from '../text/drawText.ts';

const STATUSES = ['within', 'over', 'belowMinimum', 'undetermined', 'notLogged'] as const;
const BAR_HEIGHT = 9;
const FIGURES_HEIGHT = 28;
const FIGURE_WIDTH = CONTENT_WIDTH / STATUSES.length;

export function drawDayStatusSummary(pdf: Pdf, { days, profile }: ReportData): void {
  drawHeading(pdf, { title: 'Days by status' });
  const dayCounts = countDaysByAssessment(days, profile.trackedNutrients);
  const figureY = pdf.y + BAR_HEIGHT + 5;

  let barX = PAGE.left;
  for (const [index, status] of STATUSES.entries()) {
    const width = (dayCounts[status] / days.length) * CONTENT_WIDTH;
    pdf.rect(barX, pdf.y, width, BAR_HEIGHT).lineWidth(0.4);
    pdf.fillAndStroke(ASSESSMENT_COLORS[status], COLORS.axis);
    barX += width;

    const x = PAGE.left + index * FIGURE_WIDTH;
    drawText(pdf, String(dayCounts[status]), 'figure', { x, y: figureY, width: FIGURE_WIDTH });
    drawSwatch(pdf, x + 4, figureY + 24, ASSESSMENT_COLORS[status]);
    const labelBox = { x: x + 12, y: figureY + 19, width: FIGURE_WIDTH };
    drawText(pdf, ASSESSMENT_NAMES[status], 'body', labelBox);
  }
  pdf.y = figureY + FIGURES_HEIGHT + 7;

  // A protein limit counts either intact or total protein.
  const names = profile.trackedNutrients.map((key) =>
    key === 'protein_g' ? 'protein' : NUTRIENT_NAMES[key].full.toLowerCase(),
  );
  const formatDayCount = (kind: DayStatusKind) =>
    formatCount(days.filter(({ dayStatus }) => dayStatus === kind).length, 'day');
  drawParagraph(
    pdf,
    `Each day is compared with its own limits on ${formatList(names)}. It is undetermined if it is today, incomplete, without a limit, or marked as sick (${formatDayCount('sick')}) or not fully logged (${formatDayCount('notFullyLogged')}). Today or an incomplete day counts as over once it has passed a maximum.`,
    'caption',
  );
}
