import type { Pdf } from '../pdf/document.ts';
import { TEXT_STYLES, type TextStyleName } from '../pdf/theme.ts';
import { layOutText, type TextLayout } from './textLayout.ts';
import { REPLACEMENT_CHARACTER } from './textRuns.ts';

export type Alignment = 'left' | 'center' | 'right';

const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

export type TextBox = { x: number; y: number; width: number; align?: Alignment };

/** Draws in the current fill color. It does not move `pdf.y`. */
export function drawTextLayout(pdf: Pdf, layout: TextLayout, box: TextBox): void {
  const { size } = TEXT_STYLES[layout.style];
  const cursorY = pdf.y;
  let baselineY = box.y + layout.ascent;
  for (const line of layout.lines) {
    const left = box.x + (box.width - line.width) * ALIGNMENT_FRACTIONS[box.align ?? 'left'];
    for (const { text, font, x } of line.runs) {
      pdf.font(font, size).text(text, left + x, baselineY, { lineBreak: false, baseline: 0 });
      pdf.hasReplacedText ||= text === REPLACEMENT_CHARACTER;
    }
    baselineY += layout.lineHeight;
  }
  pdf.y = cursorY;
}

/** Wraps `text` to the box's width. It does not move `pdf.y`. */
export function drawText(pdf: Pdf, text: string, style: TextStyleName, box: TextBox): void {
  pdf.fillColor(TEXT_STYLES[style].color);
  drawTextLayout(pdf, layOutText(pdf, text, style, box.width), box);
}
