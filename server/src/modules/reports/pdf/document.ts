import { createRequire } from 'node:module';
import PdfDocument from 'pdfkit';
import { COLORS, PAGE } from './theme.ts';

type LayoutState = {
  /** The document only counts pages, so table rows advance `y` without being drawn. */
  isLayoutOnly: boolean;
  /** Caches measured widths by text style and text. */
  textWidths: Map<string, number>;
};

/** Blocks are drawn at `y`, and leave `y` at their lower edge. */
export type Pdf = PDFKit.PDFDocument & LayoutState;

// The standard PDF fonts lack Greek, Cyrillic and letters such as Ł.
function resolveFont(fileName: string): string {
  return createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fileName}`);
}

/** Returns a document without pages. Each page is compressed when the next one is added. */
export function createPdf(title: string, layoutState: LayoutState): Pdf {
  const { width, height, top } = PAGE;
  const document = new PdfDocument({
    size: [width, height],
    margins: { top, bottom: 0, left: 0, right: 0 },
    autoFirstPage: false,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Plumtally' },
  })
    .registerFont('regular', resolveFont('DejaVuSansCondensed.ttf'))
    .registerFont('bold', resolveFont('DejaVuSansCondensed-Bold.ttf'));
  return Object.assign(document, layoutState);
}

export function countPages(pdf: Pdf): number {
  const { start, count } = pdf.bufferedPageRange();
  return start + count;
}

/** Starts a page unless `height` fits on the current one. Returns true if it did. */
export function reserveHeight(pdf: Pdf, height: number): boolean {
  const needsPage = pdf.y + height > PAGE.bottom && pdf.y > PAGE.top;
  if (needsPage) pdf.addPage();
  return needsPage;
}

export function drawRule(pdf: Pdf, y: number, color = COLORS.rule, lineWidth = 0.5): void {
  pdf.moveTo(PAGE.left, y).lineTo(PAGE.right, y).lineWidth(lineWidth).stroke(color);
}
