import type { Handlers } from '../../http/handler';
import { getPartnerBalance, getPayee, listPayees } from './payees';
import { recordPayout } from './record-payout';
import { getSettlement, listPayouts, listSettledOrders } from './settlements';
import { setBankAccount, setPartnerCommission } from './terms';

export const payoutsHandlers = {
  setBankAccount,
  getPartnerBalance,
  getPayee,
  listPayouts,
  getSettlement,
  listSettledOrders,
  listPayees,
  recordPayout,
  setPartnerCommission,
} satisfies Partial<Handlers>;
