import type { Arrangement, Order } from '@sesafar/contract';
import { showsArrangements } from '@sesafar/rules';
import type { PrivateFile } from '@/hooks/account/use-private-files';
import { useApiQuery } from '@/hooks/use-api';
import { useIsBooker } from '@/hooks/use-session';

export type ArrangedOrder = Pick<Order, 'id' | 'category' | 'status'>;

/** Each traveller's visa, rooms and bus. Only a package or a visa that is paid for has any. */
export function useArrangements({ id, category, status }: ArrangedOrder): Arrangement[] {
  const enabled = useIsBooker() && showsArrangements({ category, status });
  const { data } = useApiQuery('getArrangements', { id }, { enabled });
  return (enabled ? data?.travellers : undefined) ?? [];
}

export function visaOf(
  { id }: Pick<Order, 'id'>,
  { travellerId, name, visaFile }: Arrangement,
): PrivateFile | undefined {
  if (!visaFile) return undefined;
  return {
    id: `visa-${id}-${visaFile.key}`,
    title: `Visa ${name}`,
    mediaType: visaFile.mediaType,
    download: (api) => api.getTravellerVisa({ id, travellerId }),
  };
}
