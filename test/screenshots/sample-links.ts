import type { Account } from '../../dev/accounts';
import type { testLogins } from '../../dev/logins';

export type Login = keyof typeof testLogins;

/** The links of routes that show a record, and of views that are worth a picture of their own. */
export type SampleLinks = (accounts: Record<Login, Account>) => Promise<Record<string, string>>;

export async function first<Item>(
  list: Promise<{ items: Item[] }>,
  wanted: (item: Item) => unknown = () => true,
): Promise<Item> {
  const item = (await list).items.find(wanted);
  if (!item) throw new Error('The samples lack a record that a screenshot needs');
  return item;
}

export const idIn = async (list: Promise<{ items: { id: string }[] }>): Promise<string> => (await first(list)).id;

export const tripUnderWay = (pilgrim: Account) =>
  first(pilgrim.listOrders(), ({ category, status }) => category === 'package' && status === 'in_progress');
