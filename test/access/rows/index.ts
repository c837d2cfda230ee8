import { accountRows } from './accounts';
import { adminRows } from './admin';
import { catalogRows } from './catalog';
import { contentRows } from './content';
import { departureGroupRows } from './departure-groups';
import { departuresRows } from './departures';
import { groupRows } from './groups';
import { moneyRows } from './money';
import { orderRows } from './orders';
import { partnerChatRows } from './partner-chat';
import { partnerRows } from './partners';
import { partsRows } from './parts';
import { payoutRows } from './payouts';
import { recitationRows } from './recitation';
import { staffRows } from './staff';
import { supportRows } from './support';
import { travellerRows } from './travellers';
import { tripRows } from './trips';

export const accessTable = {
  accounts: accountRows,
  admin: adminRows,
  catalog: catalogRows,
  content: contentRows,
  departureGroups: departureGroupRows,
  departures: departuresRows,
  groups: groupRows,
  money: moneyRows,
  orders: orderRows,
  partnerChat: partnerChatRows,
  partners: partnerRows,
  parts: partsRows,
  payouts: payoutRows,
  recitation: recitationRows,
  staff: staffRows,
  support: supportRows,
  travellers: travellerRows,
  trips: tripRows,
};
