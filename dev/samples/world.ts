import type { Offering } from '@sesafar/contract';
import type { Account } from '../accounts';
import type { testLogins } from '../logins';
import type { Stack } from '../stack';
import type { Timeline } from './timeline';

/** A pilgrim, with the ids of their own traveller and of those in their care. */
export type Household = Account & { travellerIds: string[] };

export type Listed = Offering & { seller: Account };

export interface People {
  logins: Record<keyof typeof testLogins, Account> & Record<'pilgrim' | 'payingPilgrim' | 'overduePilgrim', Household>;
  /** Pilgrims who are no test login. They fill seats and write reviews. */
  crowd: Household[];
}

/** What every story starts from. */
export interface World extends People, Pick<Timeline, 'at' | 'date'> {
  stack: Stack;
  offerings: Listed[];
  /** The offering whose title starts like this. */
  offering: (title: string) => Listed;
}

/** One subject's samples. It plans its steps with `world.at`. */
export type Story = (world: World) => void;

/** Goes round the list, so that samples vary and are still the same on every run. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
