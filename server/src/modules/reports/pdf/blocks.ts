import { drawText } from '../text/drawText.ts';
import { layOutText } from '../text/textLayout.ts';
import { reserveHeight, type Pdf } from './document.ts';
import { CONTENT_WIDTH, PAGE, type TextStyleName } from './theme.ts';

const SECTION_GAP = 13;
const SUBSECTION_GAP = 11;
const PARAGRAPH_GAP = 4;
/** A heading, its description, a table header and one row. */
const DEFAULT_KEPT_HEIGHT = 100;

type Heading = {
  title: string;
  description?: string;
  /** The height, from the heading down, that must fit on the heading's page. */
  keptHeight?: number;
};

export function drawParagraph(pdf: Pdf, text: string, style: TextStyleName = 'secondary'): void {
  const { height } = layOutText(pdf, text, style, CONTENT_WIDTH);
  reserveHeight(pdf, height);
  drawText(pdf, text, style, { x: PAGE.left, y: pdf.y, width: CONTENT_WIDTH });
  pdf.y += height + PARAGRAPH_GAP;
}

function drawTitle(pdf: Pdf, heading: Heading, style: TextStyleName, gap: number): void {
  if (pdf.y > PAGE.top) pdf.y += gap;
  reserveHeight(pdf, heading.keptHeight ?? DEFAULT_KEPT_HEIGHT);
  drawParagraph(pdf, heading.title, style);
  if (heading.description) {
    pdf.y -= PARAGRAPH_GAP / 2;
    drawParagraph(pdf, heading.description, 'caption');
  }
}

export function drawHeading(pdf: Pdf, heading: Heading): void {
  drawTitle(pdf, heading, 'heading', SECTION_GAP);
  pdf.outline.addItem(heading.title);
}

export function drawSubheading(pdf: Pdf, heading: Heading): void {
  drawTitle(pdf, heading, 'subheading', SUBSECTION_GAP);
}

export function drawEmptySection(pdf: Pdf, title: string, message: string): void {
  drawHeading(pdf, { title, keptHeight: 40 });
  drawParagraph(pdf, message);
}
