import type { Pdf } from './document.ts';
import { TEXT_STYLES, type TextStyleName } from './theme.ts';

const LINE_GAP = 1;

export type Alignment = 'left' | 'center' | 'right';

const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

type TextBox = { x: number; y: number; width: number; align?: Alignment };

/** Line breaks and control characters in users' text become spaces, which bounds its height. */
function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .trim();
}

function selectFont(pdf: Pdf, style: TextStyleName): Pdf {
  return pdf.font(TEXT_STYLES[style].font, TEXT_STYLES[style].size);
}

export function measureTextWidth(pdf: Pdf, text: string, style: TextStyleName): number {
  const key = `${style} ${text}`;
  const width = pdf.textWidths.get(key) ?? selectFont(pdf, style).widthOfString(text);
  pdf.textWidths.set(key, width);
  return width;
}

function getLineHeight(pdf: Pdf): number {
  return pdf.currentLineHeight(true) + LINE_GAP;
}

export function measureTextHeight(
  pdf: Pdf,
  text: string,
  style: TextStyleName,
  width: number,
): number {
  const content = normalizeText(text);
  if (content === '') return 0;
  selectFont(pdf, style);
  if (measureTextWidth(pdf, content, style) <= width) return getLineHeight(pdf);
  return pdf.heightOfString(content, { width, lineGap: LINE_GAP });
}

/** Wraps `text` to the box's width and returns its height. It does not move `pdf.y`. */
export function drawText(
  pdf: Pdf,
  text: string,
  style: TextStyleName,
  { x, y, width, align = 'left' }: TextBox,
): number {
  const content = normalizeText(text);
  if (content === '') return 0;
  const cursorY = pdf.y;
  const spareWidth = width - measureTextWidth(pdf, content, style);
  selectFont(pdf, style).fillColor(TEXT_STYLES[style].color);
  if (spareWidth >= 0) {
    // Most cells fit on one line, and pdfkit's line wrapper is slow.
    pdf.text(content, x + spareWidth * ALIGNMENT_FRACTIONS[align], y, { lineBreak: false });
    pdf.y += getLineHeight(pdf);
  } else {
    pdf.text(content, x, y, { width, align, lineGap: LINE_GAP });
  }
  const height = pdf.y - y;
  pdf.y = cursorY;
  return height;
}
