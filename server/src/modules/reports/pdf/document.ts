import PdfDocument from 'pdfkit';
import type { TextLayout } from '../text/textLayout.ts';
import { COLORS, PAGE } from './theme.ts';

/** `pageCount` is null unless `hasPageCount` is set. */
export type PagePosition = { pageNumber: number; pageCount: number | null };

type PdfOptions = {
  title: string;
  /** Keeps every page in memory, uncompressed, until the count is known. */
  hasPageCount: boolean;
  drawMargins: (position: PagePosition) => void;
};

type TextState = {
  textLayouts: Map<string, TextLayout>;
  /** A character that no font has was drawn as `REPLACEMENT_CHARACTER`. */
  hasReplacedText: boolean;
};

/** Blocks are drawn at `y`, and leave `y` at their lower edge. */
export type Pdf = PDFKit.PDFDocument & Omit<PdfOptions, 'title'> & TextState;

export function createPdf({ title, ...options }: PdfOptions): Pdf {
  const { width, height, top } = PAGE;
  const document = new PdfDocument({
    size: [width, height],
    margins: { top, bottom: 0, left: 0, right: 0 },
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Plumtally' },
  });
  return Object.assign(document, options, { textLayouts: new Map(), hasReplacedText: false });
}

function finishBufferedPages(pdf: Pdf): void {
  const { start, count } = pdf.bufferedPageRange();
  for (let index = start; index < start + count; index += 1) {
    pdf.switchToPage(index);
    pdf.drawMargins({ pageNumber: index + 1, pageCount: pdf.hasPageCount ? count : null });
  }
  pdf.flushPages();
}

export function endPdf(pdf: Pdf): void {
  finishBufferedPages(pdf);
  pdf.end();
}

/** Starts a page unless `height` fits on the current one. Returns true if it did. */
export function reserveHeight(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= PAGE.bottom || pdf.y <= PAGE.top) return false;
  if (!pdf.hasPageCount) finishBufferedPages(pdf);
  pdf.addPage();
  return true;
}

export function drawRule(pdf: Pdf, y: number, color = COLORS.rule, lineWidth = 0.5): void {
  pdf.moveTo(PAGE.left, y).lineTo(PAGE.right, y).lineWidth(lineWidth).stroke(color);
}
