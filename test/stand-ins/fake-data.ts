import {
  Refusal,
  type AppNotification,
  type Offering,
  type Order,
  type Output,
  type Parsed,
  type RouteName,
  type routes,
  type TravelDocument,
  type User,
  type WalletTx,
} from '@sesafar/contract';

/** What the fake server knows. A test fills these lists and reads them back. */
export interface FakeData {
  users: User[];
  offerings: Offering[];
  orders: Order[];
  documents: TravelDocument[];
  walletTx: WalletTx[];
  notifications: AppNotification[];
  /** The code last sent to each target. */
  codes: Map<string, string>;
  /** Each live token's user id. Clearing one of these is how its tokens expire. */
  accessTokens: Map<string, string>;
  refreshTokens: Map<string, string>;
  /** The refresh tokens of sessions that were ended on purpose. */
  endedTokens: string[];
}

type Viewer<Name extends RouteName> = (typeof routes)[Name]['access'] extends 'public' ? User | undefined : User;

export type FakeHandlers = {
  [Name in RouteName]?: (input: Parsed<Name>, viewer: Viewer<Name>) => Output<Name> | Promise<Output<Name>>;
};

export function emptyData(): FakeData {
  return {
    users: [],
    offerings: [],
    orders: [],
    documents: [],
    walletTx: [],
    notifications: [],
    codes: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    endedTokens: [],
  };
}

export function findById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal('not_found');
  return item;
}

export function ownedBy<Item extends { userId: string }>(viewer: User, items: Item[]): Item[] {
  return items.filter(({ userId }) => userId === viewer.id);
}

export function onePage<Item>(items: Item[]): { items: Item[]; nextCursor: null; total: number } {
  return { items, nextCursor: null, total: items.length };
}
