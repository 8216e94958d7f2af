import type { Query, QueryClient } from '@tanstack/react-query';

/**
 * Refetches the queries whose key starts with one of `rootKeys`. `invalidateQueries` alone would
 * reuse a first fetch in progress, whose reply may predate the change.
 */
export async function refetchQueries(queryClient: QueryClient, rootKeys: unknown[]): Promise<void> {
  const filters = { predicate: ({ queryKey }: Query) => rootKeys.includes(queryKey[0]) };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
