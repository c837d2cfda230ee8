import { accountRows } from './accounts';
import { adminRows } from './admin';
import { catalogRows } from './catalog';
import { contentRows } from './content';
import { groupRows } from './groups';
import { moneyRows } from './money';
import { orderRows } from './orders';
import { partnerRows } from './partners';
import { supportRows } from './support';
import { travellerRows } from './travellers';

export const accessTable = {
  accounts: accountRows,
  travellers: travellerRows,
  catalog: catalogRows,
  orders: orderRows,
  money: moneyRows,
  partners: partnerRows,
  support: supportRows,
  groups: groupRows,
  content: contentRows,
  admin: adminRows,
};
