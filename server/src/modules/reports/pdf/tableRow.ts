import { drawTextLayout, type Alignment, type TextBox } from '../text/drawText.ts';
import { layOutText, measureTextWidth, type TextLayout } from '../text/textLayout.ts';
import type { Pdf } from './document.ts';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyleName } from './theme.ts';

const CELL_PADDING_X = 4;
const CELL_PADDING_Y = 2.5;
const NOTE_COLUMN: ColumnBox = { x: PAGE.left, width: CONTENT_WIDTH };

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

/** `box.y` is the distance from the row's top. */
type RowText = { layout: TextLayout; box: TextBox };

export type RowLayout = { texts: RowText[]; height: number; isGroupHeader: boolean };

function layOutCell(pdf: Pdf, cell: Cell, column: ColumnBox, top: number): RowText[] {
  const { text, style = 'body', details = [] } = typeof cell === 'string' ? { text: cell } : cell;
  const { align } = column;
  let y = top;
  return [text, ...details].map((line, index) => {
    const lineStyle = index === 0 ? style : 'caption';
    // An estimate's asterisk extends into the padding, so that the digits stay aligned.
    const hasAsterisk = align === 'right' && line.endsWith('*');
    const overhang = hasAsterisk ? measureTextWidth(pdf, '*', lineStyle) : 0;
    const width = column.width - 2 * CELL_PADDING_X + overhang;
    const box = { x: column.x + CELL_PADDING_X, y, width, align };
    const layout = layOutText(pdf, line, lineStyle, width);
    y += layout.height;
    return { layout, box };
  });
}

function mergeFirstColumns(columns: ColumnBox[], span: number): ColumnBox[] {
  const width = columns.slice(0, span).reduce((sum, column) => sum + column.width, 0);
  return [{ x: PAGE.left, width }, ...columns.slice(span)];
}

function getBottom(texts: RowText[]): number {
  return texts.reduce((bottom, { layout, box }) => Math.max(bottom, box.y + layout.height), 0);
}

export function layOutRow(pdf: Pdf, row: Row, columns: ColumnBox[]): RowLayout {
  const { cells, note, firstCellSpan, isGroupHeader = false } = row;
  const cellColumns = firstCellSpan ? mergeFirstColumns(columns, firstCellSpan) : columns;
  const texts: RowText[] = [];
  for (const [index, column] of cellColumns.entries()) {
    texts.push(...layOutCell(pdf, cells[index] ?? '', column, CELL_PADDING_Y));
  }
  if (note) {
    texts.push(...layOutCell(pdf, { text: note, style: 'caption' }, NOTE_COLUMN, getBottom(texts)));
  }
  return { texts, height: getBottom(texts) + CELL_PADDING_Y, isGroupHeader };
}

export function drawRow(pdf: Pdf, { texts, height, isGroupHeader }: RowLayout): void {
  if (isGroupHeader) pdf.rect(PAGE.left, pdf.y, CONTENT_WIDTH, height).fill(COLORS.panel);
  let fillColor: string | undefined;
  for (const { layout, box } of texts) {
    const { color } = TEXT_STYLES[layout.style];
    if (color !== fillColor) pdf.fillColor(color);
    fillColor = color;
    const { x, y, width, align } = box;
    drawTextLayout(pdf, layout, { x, y: pdf.y + y, width, align });
  }
  pdf.y += height;
}
