import type { Pdf } from './document.ts';
import { TEXT_STYLES, type TextStyleName } from './theme.ts';

const LINE_GAP = 1;

export type Alignment = 'left' | 'center' | 'right';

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
  return selectFont(pdf, style).widthOfString(text);
}

export function measureTextHeight(
  pdf: Pdf,
  text: string,
  style: TextStyleName,
  width: number,
): number {
  if (text === '') return 0;
  return selectFont(pdf, style).heightOfString(normalizeText(text), { width, lineGap: LINE_GAP });
}

/** Wraps `text` to the box's width and returns its height. It does not move `pdf.y`. */
export function drawText(
  pdf: Pdf,
  text: string,
  style: TextStyleName,
  { x, y, width, align }: TextBox,
): number {
  if (text === '') return 0;
  const cursorY = pdf.y;
  selectFont(pdf, style)
    .fillColor(TEXT_STYLES[style].color)
    .text(normalizeText(text), x, y, { width, align, lineGap: LINE_GAP });
  const height = pdf.y - y;
  pdf.y = cursorY;
  return height;
}
