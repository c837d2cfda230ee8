import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { choose, chooseScan, field, press } from './support/controls';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const tick = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name }).check();

test('a daughter books for her parents by deposit, pays in parts with her brother, and her father withdraws', async ({
  page,
  open,
  openOnAnotherDevice,
  given,
}) => {
  const { offering, partner } = await given.offering({
    priceIdr: 32_000_000,
    roomUpgrades: [{ room: 'double', extraIdr: 5_000_000 }],
    depositIdr: 5_000_000,
    laterDocs: ['passport'],
    cancelFees: [{ daysBefore: 90, percent: 10 }],
  });
  const daughter = await given.pilgrim();
  for (const name of ['Sumarni', 'Slamet Riyadi']) await daughter.addTraveller({ name });
  await open(`/checkout?offeringId=${offering.id}`, daughter);

  await expect(heading(page, 'Who is going?')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('main').getByRole('alert')).toHaveCount(0);
  for (const name of ['Sumarni', 'Slamet Riyadi', /agree/]) await tick(page, name);
  await page.getByRole('radio', { name: /^Double/ }).click();
  await expect(page.getByRole('radio', { name: /Deposit now.*Then Rp 64\.000\.000/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^Pay online/ })).toBeChecked();
  await expect(page.getByText('Today, of Rp 74.000.000')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Pay deposit');
  await press(page, 'Pay Rp 10.000.000');
  await expect(heading(page, 'Alhamdulillah, deposit paid')).toBeVisible();
  await press(page, 'Track this order');
  await expect(heading(page, 'Deposit paid')).toBeVisible();
  await expect(page.getByText(/^Passport by /)).toHaveCount(2);

  const { id, code } = (await daughter.listOrders()).items[0]!;
  await partner.acceptOrder({ id });
  await press(page, 'Pay some or all');
  await field(page, 'Amount').fill('50.000');
  await press(page, 'Continue to payment');
  await expect(page.getByText('A part is at least Rp 100.000')).toBeVisible();
  await field(page, 'Amount').fill('Rp 17.000.000,-');
  await press(page, 'Continue to payment');
  await press(page, 'Pay Rp 17.000.000');
  await expect(page.getByText(/^Rp 47\.000\.000 left, by/)).toBeVisible();
  await press(page, 'Track this order');

  await press(page, 'Ask someone to help pay');
  await field(page, 'Amount').fill('20000000');
  await press(page, 'Make a link');
  const url = await page.getByText(/\/pay\//).innerText();
  await press(page, 'Close');
  const brother = await openOnAnotherDevice(new URL(url).pathname, await given.pilgrim({ name: 'Rizky Pratama' }));
  await expect(heading(brother, 'Siti asks you to help pay')).toBeVisible();
  await expect(brother.getByRole('main')).not.toContainText(code);
  await expectAccessible(brother);
  await press(brother, 'Pay now');
  await press(brother, 'Pay Rp 20.000.000');
  await Promise.all([brother.waitForEvent('download'), press(brother, /^Receipt/)]);

  await expect(page.getByText('Rp 47.000.000 of Rp 74.000.000 paid')).toBeVisible();
  const [receipt] = await Promise.all([page.waitForEvent('download'), press(page, /^Receipt.*Rizky Pratama, by link/)]);
  expect(receipt.suggestedFilename()).toBe(`Receipt-${code}-3.pdf`);

  await press(page, 'Ask to cancel');
  await tick(page, 'Slamet Riyadi');
  await expect(page.getByRole('dialog')).toContainText(
    /23\.500\.000.*\(10%\)−Rp 3\.700\.000.*Comes backRp 6\.300\.000/,
  );
  await choose(page, 'Health');
  await press(page, 'Attach a doctor’s letter');
  await chooseScan(page);
  await expectAccessible(page);
  await press(page, 'Send request');
  await expect(page.getByText('Asked to withdraw')).toBeVisible();

  const office = await openOnAnotherDevice(`/admin/orders?id=${id}`, await given.admin());
  await press(office, 'Doctor’s letter');
  await expect(office.getByRole('img', { name: 'Doctor’s letter' })).toHaveJSProperty('naturalWidth', 120);
  await press(office.getByRole('dialog').last(), 'Close');
  await press(office, 'Withdraw travellers');
  await expect(field(office, 'Fee')).toHaveValue('3.700.000');
  await field(office, 'Note for the pilgrim').fill('Get well soon');
  await press(office, 'Yes, withdraw');
  await expect(page.getByText('Slamet Riyadi withdrew', { exact: true })).toBeVisible();
  await expect(page.getByText('Paid in full', { exact: true })).toBeVisible();

  await press(office, 'Refund a part');
  await field(office, 'Amount').fill('700.000');
  await field(office, 'Note for the pilgrim').fill('For the trouble');
  await press(office, 'Refund Rp 700.000');
  await expect(page.getByText('Rp 700.000 was refunded', { exact: true })).toBeVisible();
  expect(await daughter.getOrder({ id })).toMatchObject({
    quantity: 1,
    paidIdr: 40_000_000,
    feesIdr: 3_700_000,
    balanceIdr: 0,
  });
});

test('a part whose reply is lost is paid once, a link is withdrawn, and the partner chases what is still owed', async ({
  page,
  open,
  given,
}) => {
  const byDeposit = { by: 'wallet', depositIdr: 200_000, checkout: { plan: 'deposit' } } as const;
  const { order, pilgrim, partner } = await given.confirmedOrder(byDeposit);
  await open(`/orders/${order.id}/balance`, pilgrim);
  await page.route('**/pay', (route) => route.fetch().then(() => route.abort('internetdisconnected')), { times: 2 });

  // The second part is for the same amount, and must not pass for a retry of the first.
  for (const left of ['500.000', '200.000']) {
    await field(page, 'Amount').fill('300.000');
    await page.getByRole('radio', { name: /^Wallet/ }).click();
    await press(page, 'Pay from wallet');
    await expect(heading(page, 'Alhamdulillah, payment received')).toBeVisible();
    await expect(page.getByRole('main').getByText(`Rp ${left} left, by`)).toBeVisible();
    await press(page, 'Track this order');
    await press(page, 'Pay some or all');
  }
  expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 4_200_000 });

  const link = await pilgrim.sendPaymentLink({ id: order.id, amountIdr: 200_000 });
  await press(page, /Not paid yet/);
  await press(page, 'Withdraw');
  await press(page, 'Withdraw link');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto(`/pay/${link.id}`);
  await expect(heading(page, 'This link was withdrawn')).toBeVisible();

  const settled = await given.paidOrder({ partner });
  await open('/partner/orders?show=owing', partner);
  await press(page, /Rp 200\.000 left, by/);
  await expect(page.getByText(settled.order.code)).toHaveCount(0);
  await press(page, 'More time for the balance');
  await page.getByLabel('New due date').fill(given.inDays(45));
  await press(page, 'Save the new date');
  await press(page, 'Remind');
  await press(page, 'Send reminder');
  await expect(page.getByText(/^Last reminded/)).toBeVisible();
  await expectAccessible(page);
  expect(await pilgrim.getOrder(order)).toMatchObject({ balanceDueDate: given.inDays(45) });
});

test('with no socket, the Cancel sheet learns that the partner has accepted, and a 75% refund is shown as its amount', async ({
  page,
  open,
  given,
}) => {
  const { order, pilgrim, partner } = await given.paidOrder({
    by: 'wallet',
    cancelFees: [{ daysBefore: 90, percent: 25 }],
  });
  const [{ id }, admin] = [order, await given.admin()];
  await admin.updateUser({ id: pilgrim.id, walletEnabled: false });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await open(`/orders/${id}`, pilgrim);
  await press(page, 'Cancel order');
  await expect(page.getByRole('dialog')).toContainText('Your wallet, which is switched off');
  await field(page, 'Reason (optional)').fill('My leave was refused');

  await partner.acceptOrder({ id });
  await expect(page.getByText('Cahaya Zaitun has just accepted this order')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByRole('dialog')).toContainText('Comes backRp 750.000');
  await press(page, 'Send request');
  await expect(heading(page, 'Cancellation request')).toBeVisible();
  await expect(page.getByText('My leave was refused')).toBeVisible();

  await admin.cancelOrder({ id, note: 'By the policy' });
  await open(`/orders/${id}`, partner);
  await expect(
    page.getByText('Rp 750.000 was sent back to whoever paid. Rp 250.000 was kept as the fee.'),
  ).toBeVisible();
});
