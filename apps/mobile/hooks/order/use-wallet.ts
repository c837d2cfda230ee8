import type { Output } from '@sesafar/contract';
import type { WalletTxType } from '@sesafar/rules';
import { useServices } from '@/contexts/services';
import { router } from 'expo-router';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '@/hooks/use-api';
import { PAYMENT_POLL_MS } from './use-orders';
import { useUser } from '@/hooks/use-session';

/** Asks only where the wallet is enabled. */
export function useWallet(): ApiQuery<'getWallet'> {
  return useApiQuery('getWallet', undefined, { enabled: useUser()?.walletEnabled === true, staleTime: 0 });
}

export function useWalletHistory(type: WalletTxType | undefined): ApiList<'listWalletTx'> {
  return useApiList('listWalletTx', { type }, { staleTime: 0 });
}

/** Opens the gateway's page, and leaves the attempt's id in the screen's link as `payment`, for `TopUpResult`. */
export function useTopUp<Name extends 'topUpWallet' | 'resumeTopUp'>(name: Name): ApiMutation<Name> {
  const { paymentPage } = useServices();
  return useApiMutation(name, {
    async onSuccess(page) {
      const { paymentId, paymentUrl } = page as Output<'topUpWallet'>;
      await paymentPage.open(paymentUrl);
      // A browser is on its way out, and the link that brings it back holds the id.
      if (paymentPage.returnTo === 'app') router.setParams({ payment: paymentId });
    },
  });
}

export function usePayment(id: string): ApiQuery<'getPayment'> {
  return useApiQuery(
    'getPayment',
    { id },
    { refetchInterval: ({ state }) => (state.data?.state === 'open' ? PAYMENT_POLL_MS : false) },
  );
}
