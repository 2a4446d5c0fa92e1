import type { Pdf } from './document.ts';
import { drawText, measureTextHeight, measureTextWidth, type Alignment } from './text.ts';
import { COLORS, CONTENT_WIDTH, PAGE, type TextStyleName } from './theme.ts';

const CELL_PADDING_X = 4;
const CELL_PADDING_Y = 2.5;
const NOTE_WIDTH = CONTENT_WIDTH - 2 * CELL_PADDING_X;

/** `details` are smaller lines below `text`. */
export type StyledCell = { text: string; style?: TextStyleName; details?: string[] };
export type Cell = string | StyledCell;

export type Row = {
  cells: Cell[];
  /** Spans the table, below the cells. */
  note?: string;
  /** A shaded row that heads the rows after it, and is repeated if they continue on a new page. */
  isGroupHeader?: boolean;
  /** The number of columns that the first cell covers. The default is 1. */
  firstCellSpan?: number;
};

export type ColumnBox = { x: number; width: number; align?: Alignment };

type Line = { text: string; style: TextStyleName };

function listLines(cell: Cell): Line[] {
  const { text, style = 'body', details = [] } = typeof cell === 'string' ? { text: cell } : cell;
  return [{ text, style }, ...details.map((detail): Line => ({ text: detail, style: 'caption' }))];
}

function layOutCells(row: Row, columns: ColumnBox[]): { lines: Line[]; box: ColumnBox }[] {
  const span = row.firstCellSpan ?? 1;
  const spannedWidth = columns.slice(0, span).reduce((sum, { width }) => sum + width, 0);
  const boxes: ColumnBox[] = [{ x: PAGE.left, width: spannedWidth }, ...columns.slice(span)];
  return boxes.map(({ x, width, align }, index) => ({
    lines: listLines(row.cells[index] ?? ''),
    box: { x: x + CELL_PADDING_X, width: width - 2 * CELL_PADDING_X, align },
  }));
}

export function measureRowHeight(pdf: Pdf, row: Row, columns: ColumnBox[]): number {
  const cellHeights = layOutCells(row, columns).map(({ lines, box }) =>
    lines.reduce((sum, { text, style }) => sum + measureTextHeight(pdf, text, style, box.width), 0),
  );
  const noteHeight = measureTextHeight(pdf, row.note ?? '', 'caption', NOTE_WIDTH);
  return Math.max(...cellHeights) + noteHeight + 2 * CELL_PADDING_Y;
}

function drawCell(pdf: Pdf, lines: Line[], box: ColumnBox, top: number): number {
  return lines.reduce((y, { text, style }) => {
    // An estimate's asterisk extends into the padding, so that the digits stay aligned.
    const hasAsterisk = box.align === 'right' && text.endsWith('*');
    const width = box.width + (hasAsterisk ? measureTextWidth(pdf, '*', style) : 0);
    return y + drawText(pdf, text, style, { ...box, width, y });
  }, top);
}

export function drawRow(pdf: Pdf, row: Row, columns: ColumnBox[], height: number): void {
  if (row.isGroupHeader) pdf.rect(PAGE.left, pdf.y, CONTENT_WIDTH, height).fill(COLORS.panel);
  const cellBottoms = layOutCells(row, columns).map(({ lines, box }) =>
    drawCell(pdf, lines, box, pdf.y + CELL_PADDING_Y),
  );
  const noteBox = { x: PAGE.left + CELL_PADDING_X, y: Math.max(...cellBottoms), width: NOTE_WIDTH };
  drawText(pdf, row.note ?? '', 'caption', noteBox);
  pdf.y += height;
}
