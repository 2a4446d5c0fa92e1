import type { Font } from 'fontkit';
import type { Pdf } from '../pdf/document.ts';
import { TEXT_STYLES, type TextStyleName } from '../pdf/theme.ts';
import { getDirection, type Direction } from './direction.ts';
import { BASE_FONTS } from './fonts.ts';
import { listTextRuns, type TextRun } from './textRuns.ts';
import { wrapText } from './wrapText.ts';

const LINE_GAP = 1;

/** `x` is the distance from the line's left end. */
type TextLine = { runs: (TextRun & { x: number })[]; width: number };

export type TextLayout = {
  style: TextStyleName;
  lines: TextLine[];
  /** From the top of a line to its baseline. */
  ascent: number;
  lineHeight: number;
  height: number;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- @types/pdfkit declares namespaces.
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit accepts a fontkit font, which @types/pdfkit omits. */
      font(source: Font, size: number): this;
    }
  }
}

/** Line breaks and control characters in users' text become spaces, which bounds its height. */
function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .trim();
}

function layOutLine(pdf: Pdf, text: string, style: TextStyleName, direction: Direction): TextLine {
  const { weight, size } = TEXT_STYLES[style];
  const line: TextLine = { runs: [], width: 0 };
  for (const run of listTextRuns(text, weight, direction)) {
    line.runs.push({ text: run.text, font: run.font, x: line.width });
    line.width += pdf.font(run.font, size).widthOfString(run.text);
  }
  return line;
}

function createLayout(pdf: Pdf, text: string, style: TextStyleName, width: number): TextLayout {
  const content = normalizeText(text);
  const direction = getDirection(content);
  const layOut = (line: string) => layOutLine(pdf, line, style, direction);
  const singleLine = layOut(content);
  const lines =
    singleLine.width <= width
      ? [singleLine]
      : wrapText(content, width, (part) => layOut(part).width).map(layOut);

  const { weight, size } = TEXT_STYLES[style];
  const { ascent, descent, unitsPerEm } = BASE_FONTS[weight];
  const scale = size / unitsPerEm;
  const lineHeight = (ascent - descent) * scale + LINE_GAP;
  const height = content === '' ? 0 : lines.length * lineHeight;
  return { style, lines, ascent: ascent * scale, lineHeight, height };
}

/** Wraps `text` to `width`. The result is cached, since tables repeat most of their text. */
export function layOutText(
  pdf: Pdf,
  text: string,
  style: TextStyleName,
  width: number,
): TextLayout {
  const key = `${style} ${width} ${text}`;
  const cachedLayout = pdf.textLayouts.get(key);
  if (cachedLayout) return cachedLayout;

  const layout = createLayout(pdf, text, style, width);
  pdf.textLayouts.set(key, layout);
  return layout;
}

export function measureTextWidth(pdf: Pdf, text: string, style: TextStyleName): number {
  return layOutText(pdf, text, style, Infinity).lines[0]?.width ?? 0;
}
