import type { QueryKey } from '@tanstack/react-query';
import type { AccountScope } from './account-scope.ts';

/** Makes `data` the result of a query, in memory and in storage. An older read in flight cannot replace it. */
export async function storeResponse(scope: AccountScope, queryKey: QueryKey, data: unknown): Promise<void> {
  await scope.queryClient.cancelQueries({ queryKey, exact: true });
  scope.queryClient.setQueryData(queryKey, data);
  await scope.flushCache();
}
