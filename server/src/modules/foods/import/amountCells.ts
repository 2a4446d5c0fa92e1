import { OperatorError } from '../../../cli/OperatorError.ts';

const AMOUNT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d{1,2})?$/i;
/** "1,234" is 1.234 with a decimal comma, and 1234 with a thousands separator. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns null for an empty cell. `location` names the cell in the error for any other text. */
export function parseAmount(cell: string, location: string): number | null {
  if (cell === '') return null;
  if (AMOUNT_PATTERN.test(cell)) return Number(cell.replace(',', '.'));
  throw new OperatorError(
    `${location} must be a non-negative number without thousands separators, received "${cell}"`,
  );
}

/**
 * Passes `rows` through, and after the last one throws if an amount could hold a thousands
 * separator. The file's other amounts show its decimal mark; without one, it is the point.
 */
export async function* checkDecimalMarks<Row extends Record<string, string>>(
  rows: AsyncIterable<Row>,
  amountColumns: readonly string[],
  fileName: string,
): AsyncGenerator<Row> {
  const decimalMarks = new Set<string>();
  const ambiguousAmountsByMark = new Map<string, string>();
  for await (const row of rows) {
    for (const column of amountColumns) {
      const cell = row[column] ?? '';
      const mark = /[.,]/.exec(cell)?.[0];
      if (!mark) continue;
      if (!AMBIGUOUS_AMOUNT_PATTERN.test(cell)) decimalMarks.add(mark);
      else ambiguousAmountsByMark.set(mark, `the ${column} "${cell}" of fdc_id ${row.fdc_id}`);
    }
    yield row;
  }

  if (decimalMarks.size === 0) decimalMarks.add('.');
  for (const [mark, description] of ambiguousAmountsByMark) {
    if (decimalMarks.size === 1 && decimalMarks.has(mark)) continue;
    throw new OperatorError(
      `${fileName}: ${description} is ambiguous, because "${mark}" can be a decimal mark or a thousands separator. Save the file with decimal points and no thousands separators.`,
    );
  }
}
