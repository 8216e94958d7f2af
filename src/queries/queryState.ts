/** The part of a query's result that selects a screen's loading, error or content state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Returns the state of `data`, a value that is derived from `queries`. */
export function combineQueries<Data>(queries: QueryState<unknown>[], data: Data): QueryState<Data> {
  return {
    data: queries.every((query) => query.data !== undefined) ? data : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
