import type { PaymentMethod } from '@sesafar/rules';
import { useUser } from '@/hooks/use-session';
import { useWallet } from './use-wallet';

export interface MethodChoice {
  /** The gateway, whatever was chosen, once the wallet has been turned off. */
  method: PaymentMethod;
  walletEnabled: boolean;
  /** Unknown until it has loaded. */
  balanceIdr: number | undefined;
  totalIdr: number;
  shortfallIdr: number;
  /** False while the wallet is chosen and holds too little. */
  covered: boolean;
}

export function usePaymentMethod(chosen: PaymentMethod, totalIdr: number): MethodChoice {
  const walletEnabled = useUser()?.walletEnabled === true;
  const balanceIdr = useWallet().data?.balanceIdr;
  const method = walletEnabled ? chosen : 'gateway';
  const shortfallIdr = Math.max(0, totalIdr - (balanceIdr ?? totalIdr));
  return {
    method,
    walletEnabled,
    balanceIdr,
    totalIdr,
    shortfallIdr,
    covered: method === 'gateway' || shortfallIdr === 0,
  };
}
