import type { Handlers } from '../../http/handler';
import { getWallet, listWalletTx } from './read-wallet';

export const walletHandlers = { getWallet, listWalletTx } satisfies Partial<Handlers>;
