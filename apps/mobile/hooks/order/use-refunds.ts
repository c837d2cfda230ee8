import type { Receipt } from '@sesafar/contract';
import { type ApiList, useApiList } from '@/hooks/use-api';
import { useWholeList } from '@/hooks/use-whole-list';
import { isWithdrawn } from '@/lib/query-client';
import type { QueryState } from '@/lib/query-state';

export function useRefunds(): ApiList<'listRefunds'> {
  return useApiList('listRefunds', {}, { staleTime: 0 });
}

/** Of what the user has paid for other people. */
export function useReceipts(enabled = true): QueryState<Receipt[]> {
  return useWholeList(useApiList('listReceipts', {}, { staleTime: 0, enabled }));
}

/** What is left to its payer of an order that failed to open with this error. */
export function useReceiptsInstead(orderId: string, error: unknown): Receipt[] {
  const withdrawn = isWithdrawn(error);
  return useReceipts(withdrawn).data?.filter((receipt) => withdrawn && receipt.orderId === orderId) ?? [];
}
