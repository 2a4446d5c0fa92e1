import { createRequire } from 'node:module';
import PdfDocument from 'pdfkit';
import { COLORS, PAGE } from './theme.ts';

/** Blocks are drawn at `y`, and leave `y` at their lower edge. */
export type Pdf = PDFKit.PDFDocument;

// The standard PDF fonts lack Greek, Cyrillic and letters such as Ł.
function resolveFont(fileName: string): string {
  return createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fileName}`);
}

export function createPdf(title: string): Pdf {
  const { width, height, top } = PAGE;
  return new PdfDocument({
    size: [width, height],
    margins: { top, bottom: 0, left: 0, right: 0 },
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Plumtally' },
  })
    .registerFont('regular', resolveFont('DejaVuSansCondensed.ttf'))
    .registerFont('bold', resolveFont('DejaVuSansCondensed-Bold.ttf'));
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
