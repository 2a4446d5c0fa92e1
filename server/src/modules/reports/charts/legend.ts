import { reserveHeight, type Pdf } from '../pdf/document.ts';
import { COLORS, PAGE } from '../pdf/theme.ts';
import { drawText } from '../text/drawText.ts';
import { measureTextWidth } from '../text/textLayout.ts';
import { PLOT_LEFT } from './chartFrame.ts';

const LEGEND_HEIGHT = 18;
const SYMBOL_WIDTH = 14;
const ITEM_GAP = 12;

/** `drawSymbol` receives the symbol's center. */
export type LegendItem = { label: string; drawSymbol: (x: number, y: number) => void };

export function drawSwatch(pdf: Pdf, x: number, y: number, color: string): void {
  pdf
    .rect(x - 3.5, y - 3.5, 7, 7)
    .lineWidth(0.4)
    .fillAndStroke(color, COLORS.axis);
}

export function drawLegend(pdf: Pdf, items: LegendItem[]): void {
  if (items.length === 0) return;
  reserveHeight(pdf, LEGEND_HEIGHT);
  const y = pdf.y + 3;
  let x = PLOT_LEFT;
  for (const { label, drawSymbol } of items) {
    drawSymbol(x + SYMBOL_WIDTH / 2 - 2, y + 4.5);
    x += SYMBOL_WIDTH;
    drawText(pdf, label, 'caption', { x, y, width: PAGE.width - x });
    x += measureTextWidth(pdf, label, 'caption') + ITEM_GAP;
  }
  pdf.y += LEGEND_HEIGHT;
}
