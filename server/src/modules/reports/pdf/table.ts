import type { Alignment } from '../text/drawText.ts';
import { drawParagraph } from './blocks.ts';
import { drawRule, reserveHeight, type Pdf } from './document.ts';
import { drawRow, layOutRow, type ColumnBox, type Row, type RowLayout } from './tableRow.ts';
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
  const header = layOutRow(pdf, createHeaderRow(columns), boxes);

  function drawRuledRow(row: RowLayout): void {
    drawRow(pdf, row);
    drawRule(pdf, pdf.y, row === header ? COLORS.axis : COLORS.rule);
  }

  let groupHeader: RowLayout | undefined;
  for (const [index, content] of rows.entries()) {
    const row = layOutRow(pdf, content, boxes);
    const keptRow = row.isGroupHeader ? rows[index + 1] : undefined;
    const nextRowHeight = keptRow ? layOutRow(pdf, keptRow, boxes).height : 0;
    const headerHeight = index === 0 ? header.height : 0;
    const isNewPage = reserveHeight(pdf, headerHeight + row.height + nextRowHeight);

    if (isNewPage) drawParagraph(pdf, `${title} (continued)`, 'subheading');
    if (isNewPage || index === 0) drawRuledRow(header);
    if (row.isGroupHeader) groupHeader = row;
    else if (isNewPage && groupHeader) drawRuledRow(groupHeader);
    drawRuledRow(row);
  }
  pdf.y += TABLE_GAP;
}
