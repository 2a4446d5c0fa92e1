import type { QueryResultRow } from 'pg';
import type { Queryable } from './pool.ts';

/** Small enough that processing one batch does not delay other requests. */
const FETCH_ROW_COUNT = 500;

/** Streams the rows of `query` in batches. `transaction` can run other statements between them. */
export async function* readCursor<Row extends QueryResultRow>(
  transaction: Queryable,
  query: string,
  values: unknown[] = [],
): AsyncGenerator<Row[]> {
  await transaction.query(`DECLARE row_cursor NO SCROLL CURSOR FOR ${query}`, values);
  for (;;) {
    const { rows } = await transaction.query<Row>(`FETCH ${FETCH_ROW_COUNT} FROM row_cursor`);
    if (rows.length === 0) break;
    yield rows;
  }
  await transaction.query('CLOSE row_cursor');
}
