import { Refusal, type Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { readBalance, readWalletHistory } from '../ledger/wallets';

export function requireWallet(user: { walletEnabled: boolean }): void {
  if (!user.walletEnabled) throw new Refusal('wallet_disabled');
}

export async function getWallet({ db }: Services, viewer: Viewer): Promise<Answer<'getWallet'>> {
  requireWallet(viewer);
  return { balanceIdr: await readBalance(db, viewer.id) };
}

export function listWalletTx(
  { db }: Services,
  viewer: Viewer,
  query: Parsed<'listWalletTx'>,
): Promise<Answer<'listWalletTx'>> {
  requireWallet(viewer);
  return readWalletHistory(db, viewer.id, query);
}
