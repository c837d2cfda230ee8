import { type RouteName, routes, routesReading } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { forgetOrders } from '@/lib/account/forget-orders';
import { useSession } from '@/stores/session';

const mayBeTheCompanys = (name: RouteName): boolean =>
  name in routes && (routes[name].access === 'partner' || routesReading(['threads']).includes(name));

/** What a member of staff saved of the company's customers leaves the device when they leave the company. */
export function useForgetEmployer(): void {
  const queryClient = useQueryClient();
  const folder = usePrivateFolder();
  const forget = useEffectEvent(() => {
    void forgetOrders(queryClient, folder, ({ relation }) => relation === 'partner');
    void queryClient.resetQueries({ predicate: ({ queryKey }) => mayBeTheCompanys(queryKey[1] as RouteName) });
  });
  useEffect(
    () => useSession.subscribe(({ user }, before) => void (before.user?.staff && user?.staff === false && forget())),
    [],
  );
}
