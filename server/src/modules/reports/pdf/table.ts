import { drawParagraph } from './blocks.ts';
import { drawRule, reserveHeight, type Pdf } from './document.ts';
import { drawRow, measureRowHeight, type ColumnBox, type Row } from './tableRow.ts';
import type { Alignment } from './text.ts';
import { COLORS, CONTENT_WIDTH, PAGE } from './theme.ts';

const TABLE_GAP = 4;

/** Columns without `width` share the remaining width equally. */
export type Column = { title: string; subtitle?: string; width?: number; align?: Alignment };

function layOutColumns(columns: Column[]): ColumnBox[] {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const flexibleWidth = (CONTENT_WIDTH - fixedWidth) / columns.filter(({ width }) => !width).length;
  let right = PAGE.left;
  return columns.map(({ width = flexibleWidth, align }) => {
    right += width;
    return { x: right - width, width, align };
  });
}

function createHeaderRow(columns: Column[]): Row {
  return {
    cells: columns.map(({ title, subtitle = '' }) => ({
      text: title,
      style: 'label',
      details: [subtitle],
    })),
  };
}

/**
 * Repeats `title`, which the caller has drawn, and the header on each further page. A row is never
 * split, and a group header stays with its first row.
 */
export function drawTable(pdf: Pdf, title: string, columns: Column[], rows: Row[]): void {
  const boxes = layOutColumns(columns);
  const measureRow = (row: Row) => ({ row, height: measureRowHeight(pdf, row, boxes) });
  const header = measureRow(createHeaderRow(columns));
  const measuredRows = rows.map(measureRow);

  function drawMeasuredRow({ row, height }: typeof header): void {
    if (pdf.isLayoutOnly) {
      pdf.y += height;
      return;
    }
    drawRow(pdf, row, boxes, height);
    drawRule(pdf, pdf.y, row === header.row ? COLORS.axis : COLORS.rule);
  }

  let groupHeader: typeof header | undefined;
  for (const [index, measuredRow] of measuredRows.entries()) {
    const { row, height } = measuredRow;
    const nextRowHeight = row.isGroupHeader ? (measuredRows[index + 1]?.height ?? 0) : 0;
    const headerHeight = index === 0 ? header.height : 0;
    const isNewPage = reserveHeight(pdf, headerHeight + height + nextRowHeight);

    if (isNewPage) drawParagraph(pdf, `${title} (continued)`, 'subheading');
    if (isNewPage || index === 0) drawMeasuredRow(header);
    if (row.isGroupHeader) groupHeader = measuredRow;
    else if (isNewPage && groupHeader) drawMeasuredRow(groupHeader);
    drawMeasuredRow(measuredRow);
  }
  pdf.y += TABLE_GAP;
}
