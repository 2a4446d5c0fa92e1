/** The state of a read from the phone's database. A failed read never has data. */
export type LocalQuery<Data> =
  | { status: 'loading'; data: undefined }
  | { status: 'error'; data: undefined; retry(): void }
  | { status: 'ready'; data: Data };

export const LOADING_QUERY = { status: 'loading', data: undefined } as const;

export function mapQuery<Data, Result>(
  query: LocalQuery<Data>,
  mapData: (data: Data) => Result,
): LocalQuery<Result> {
  return query.status === 'ready' ? { status: 'ready', data: mapData(query.data) } : query;
}

type CombinedData<Queries extends Record<string, LocalQuery<unknown>>> = {
  [Name in keyof Queries]: Extract<Queries[Name], { status: 'ready' }>['data'];
};

/** Is ready when all of `queries` are, and fails when any does. */
export function combineQueries<Queries extends Record<string, LocalQuery<unknown>>>(
  queries: Queries,
): LocalQuery<CombinedData<Queries>> {
  const entries = Object.entries(queries);
  const retries = entries.flatMap(([, query]) => (query.status === 'error' ? [query.retry] : []));
  if (retries.length > 0) {
    return { status: 'error', data: undefined, retry: () => retries.forEach((retry) => retry()) };
  }
  if (entries.some(([, query]) => query.status === 'loading')) return LOADING_QUERY;

  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.data]));
  return { status: 'ready', data: data as CombinedData<Queries> };
}
