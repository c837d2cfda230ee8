import type { Handlers } from '../../http/handler';
import { readWalletHistory } from './history';
import { readBalance, requireWallet } from './ledger';

export const walletHandlers = {
  async getWallet({ db }, viewer) {
    requireWallet(viewer);
    return { balanceIdr: await readBalance(db, viewer.id) };
  },
  listWalletTx({ db }, viewer, query) {
    requireWallet(viewer);
    return readWalletHistory(db, viewer.id, query);
  },
} satisfies Partial<Handlers>;
