import type { Page } from '@playwright/test';
import type { RouteName } from '@sesafar/contract';
import type { Given, Person } from '../../support/given';
import { fillIn } from './controls';

interface Stage {
  page: Page;
  given: Given;
  open: (path: string, account: Person) => Promise<Page>;
}

/** Gives the tap that sends it, unless opening the screen does. */
export type Approach = (stage: Stage) => Promise<(() => Promise<void>) | undefined>;

export const tap = (page: Page, name: string) => () => page.getByRole('button', { name, exact: true }).last().click();

/** A form behind a button, or at its address if `opener` is empty. */
export function form(
  start: (given: Given) => Promise<[path: string, account: Person]>,
  opener: string,
  typed: Record<string, string>,
  send: string,
): Approach {
  return async ({ page, given, open }) => {
    await open(...(await start(given)));
    if (opener) await page.getByRole('button', { name: opener }).first().click();
    await fillIn(page, typed);
    return tap(page, send);
  };
}

export const also =
  (approach: Approach, step: (stage: Stage) => Promise<unknown>): Approach =>
  async (stage) => {
    const send = await approach(stage);
    await step(stage);
    return send;
  };

export type Start = Parameters<typeof form>[0];
export const asPilgrim =
  (path: string): Start =>
  async (given) => [path, await given.pilgrim({ toppedUpIdr: 0 })];
export const asAdmin =
  (path: string): Start =>
  async (given) => [path, await given.admin()];
export const aboutSomeone =
  (path: string): Start =>
  async (given) => [`${path}?id=${(await given.pilgrim({ toppedUpIdr: 750_000 })).id}`, await given.admin()];
export const atOrder =
  (state: 'confirmedOrder' | 'completedOrder', as: 'pilgrim' | 'partner', part = ''): Start =>
  async (given) => {
    const made = await given[state]();
    return [`/orders/${made.order.id}${part}`, made[as]];
  };
export const atOffering: Start = async (given) => {
  const { partner, offering } = await given.offering();
  return [`/partner/offerings?id=${offering.id}`, partner];
};

/**
 * For each kind of thing: the table in which it ends up, how a person makes it from a cold start and, where the app
 * learns the outcome without a second tap, what it then shows.
 */
export type Creations = Partial<Record<RouteName, [table: string, approach: Approach, shows?: string]>>;
