import { useEffect } from 'react';
import type { Arrangement, Order } from '@sesafar/contract';
import { showsArrangements } from '@sesafar/rules';
import { type PrivateFile, usePrivateFolder } from '@/hooks/account/use-private-files';
import { useApiQuery } from '@/hooks/use-api';
import { useIsBooker } from '@/hooks/use-session';

export type ArrangedOrder = Pick<Order, 'id' | 'category' | 'status'>;

const visaPrefix = (orderId: string): string => `visa-${orderId}-`;

/** One that the agency took back may have been someone else's. */
function useDropOldVisas(orderId: string, party: Arrangement[] | undefined): void {
  const folder = usePrivateFolder();
  useEffect(() => {
    if (!party) return;
    const isOld = (name: string): boolean =>
      name.startsWith(visaPrefix(orderId)) && !party.some(({ visaFile }) => visaFile && name.includes(visaFile.key));
    void folder.list().then((names) => Promise.all(names.filter(isOld).map(folder.remove)));
  }, [folder, orderId, party]);
}

/** Each traveller's visa, rooms and bus. Only a package or a visa that is paid for has any. */
export function useArrangements({ id, category, status }: ArrangedOrder): Arrangement[] {
  const enabled = useIsBooker() && showsArrangements({ category, status });
  const { data } = useApiQuery('getArrangements', { id }, { enabled });
  useDropOldVisas(id, data?.travellers);
  return (enabled ? data?.travellers : undefined) ?? [];
}

export function visaOf(
  { id }: Pick<Order, 'id'>,
  { travellerId, name, visaFile }: Arrangement,
): PrivateFile | undefined {
  if (!visaFile) return undefined;
  return {
    id: visaPrefix(id) + visaFile.key,
    title: `Visa ${name}`,
    mediaType: visaFile.mediaType,
    download: (api) => api.getTravellerVisa({ id, travellerId }),
  };
}
