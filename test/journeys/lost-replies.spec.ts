import type { Page, Request } from '@playwright/test';
import { routeNames, routes, type RouteName } from '@sesafar/contract';
import { expect, test } from './support';
import { press } from './support/controls';
import { creations } from './support/creations';

const pathOf = (name: RouteName) => new RegExp(`^http://[^/]+${routes[name].path.replace(/:\w+/g, '[^/]+')}$`);
const isCallTo = (name: RouteName, request: Request) => request.method() === 'POST' && pathOf(name).test(request.url());

/**
 * The first call to the route takes effect, and no answer arrives to it or to the app's own second try. Resolves then,
 * with what `first` gave.
 */
async function loseFirstReply<Result>(page: Page, name: RouteName, first: () => Promise<Result>) {
  const tries = name === 'uploadFile' ? 1 : 2;
  const befores: Result[] = [];
  await page.route(pathOf(name), async (route) => {
    if (befores.length === tries || !isCallTo(name, route.request())) return route.continue();
    const before = await first();
    // Playwright cannot read a file's bytes out of a request, so an upload is lost on its way there.
    if (name !== 'uploadFile') expect((await route.fetch()).ok()).toBe(true);
    befores.push(before);
    await route.abort('internetdisconnected');
  });
  return async () => {
    await expect.poll(() => befores).toHaveLength(tries);
    return befores[0]!;
  };
}

for (const name of routeNames.filter((each) => 'creates' in routes[each])) {
  test(`${name} makes one, though its first reply after a cold start is lost`, async ({ page, given, open, stack }) => {
    expect(creations, 'Say in support/creations how a person makes this').toHaveProperty(name);
    const [table, approach, shows] = creations[name]!;
    const count = async () => (await stack.server.services.db.$client.query(`select from ${table}`)).rowCount!;
    const untilLost = await loseFirstReply(page, name, count);

    const send = await approach({ page, given, open });
    await send?.();
    const before = await untilLost();
    if (shows) await expect(page.getByText(shows, { exact: true }).or(page.getByPlaceholder(shows))).toBeVisible();
    else {
      const [reply] = await Promise.all([page.waitForResponse((each) => isCallTo(name, each.request())), send!()]);
      expect(reply.ok()).toBe(true);
    }
    expect(await count()).toBe(before + 1);
  });
}

test('a download whose first reply is lost needs no second press', async ({ page, given, open }) => {
  const { pilgrim, order } = await given.paidOrder();
  await open(`/orders/${order.id}`, pilgrim);
  await page.route(pathOf('getPaymentReceiptPdf'), (route) => route.abort('internetdisconnected'), { times: 1 });
  const [lost, saved] = [page.waitForEvent('requestfailed'), page.waitForEvent('download')];
  await page.getByRole('button', { name: /Receipt/ }).click();
  expect((await lost).url()).toMatch(pathOf('getPaymentReceiptPdf'));
  expect((await saved).suggestedFilename()).toContain(order.code);
});

test('with under twice the total in the wallet, a checkout whose reply is lost ends at its paid order', async ({
  page,
  given,
  open,
}) => {
  const [{ offering }, pilgrim] = [
    await given.offering({ category: 'hotel' }),
    await given.pilgrim({ toppedUpIdr: 1_500_000 }),
  ];
  const untilLost = await loseFirstReply(page, 'placeOrder', pilgrim.getWallet);
  await open(`/checkout?offeringId=${offering.id}`, pilgrim);
  await page.getByRole('textbox', { name: 'Notes for the partner' }).fill('Near the lift');
  await page.getByRole('radio', { name: /^Wallet/ }).click();
  await press(page, 'Confirm and pay');
  await untilLost();

  await expect(page.getByRole('heading', { name: 'Alhamdulillah, payment received' })).toBeVisible();
  await page.goto('/orders');
  await expect(page.getByRole('button', { name: /Umrah Syawal/ })).toHaveCount(1);
  await expect(page.getByText('Nothing is held yet')).toBeHidden();
  expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 500_000 });
});
