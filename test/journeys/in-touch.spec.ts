import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { chooseScan, field, fillIn, press } from './support/controls';

async function write(page: Page, text: string): Promise<void> {
  await field(page, 'Message').fill(text);
  await press(page, 'Send');
}

test('with WebSockets blocked, a pilgrim chats with her agency, sends a file from offline and reports a message', async ({
  given,
  context,
  open,
  openOnAnotherDevice,
}) => {
  const { pilgrim, partner, order } = await given.confirmedOrder();
  await context.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const [phone, office] = await Promise.all([
    open(`/orders/${order.id}`, pilgrim),
    openOnAnotherDevice('/partner/chats', partner),
  ]);

  await press(phone, 'Chat with Cahaya Zaitun');
  await expect(phone.getByText('The Sesafar team can read this chat')).toBeVisible();
  await write(phone, 'Where do we meet?');
  await press(office, /Siti Rahmawati.*Where do we meet.*1 new/);
  await write(office, 'First pay into my own account');
  await expect(phone.getByRole('group', { name: 'Incoming' })).toContainText(/my own account.*Hasan Basri/);

  await context.setOffline(true);
  await press(phone, 'Attach a file');
  await chooseScan(phone);
  await press(phone, 'Send file');
  await expect(phone.getByRole('img', { name: 'Sending' })).toBeVisible();
  await context.setOffline(false);
  await expect(office.getByRole('button', { name: 'Photo' }).locator('img')).toBeVisible();
  await expectAccessible(office);

  await press(phone, 'Report this message');
  await phone.getByRole('radio', { name: /A scam/ }).click();
  await press(phone, 'Send report');
  const team = await openOnAnotherDevice('/admin/reports', await given.admin());
  await press(team, /A scam.*my own account/);
  await press(team, 'Remove message');
  await team.getByRole('radio', { name: /outside the app/ }).click();
  await press(team.getByRole('dialog'), 'Remove message');
  await expect(office.getByRole('group', { name: 'Outgoing' })).toContainText('Removed by the Sesafar team');
});

test('a pilgrim sends a copy of her passport, sees who opened it, and takes it back', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const { pilgrim, partner, order } = await given.confirmedOrder();
  await given.document(pilgrim);
  const [phone, office] = await Promise.all([
    open(`/orders/${order.id}`, pilgrim),
    openOnAnotherDevice(`/orders/${order.id}`, partner),
  ]);
  const copy = /^Passport · Siti Rahmawati/;

  await press(phone, /^Send copies to Cahaya Zaitun/);
  await expect(phone.getByRole('checkbox', { name: 'Passport' })).not.toBeChecked();
  await phone.getByRole('checkbox', { name: 'Passport' }).click();
  await press(phone, 'Send 1 copy');
  await press(office, copy);
  await press(phone, /Opened once/);
  await expect(phone.getByRole('dialog')).toContainText('Hasan Basri');
  await expectAccessible(phone);
  await press(phone, 'Take back');
  await press(phone, 'Yes, take it back');
  await expect(office.getByText(copy)).toHaveCount(0);
});

test("a leader accepts, is asked what “2.00” means, and calls the departure's roll with no signal", async ({
  given,
  context,
  open,
}) => {
  const [daughter, leader] = [
    await given.pilgrim({ name: 'Dewi Lestari' }),
    await given.pilgrim({ name: 'Ahmad Fauzi' }),
  ];
  const father = await daughter.addTraveller({ name: 'Slamet' });
  const { partner, slot } = await given.confirmedOrder({ pilgrim: daughter, checkout: { travellerIds: [father.id] } });
  await partner.addOfficePilgrim({ id: slot.id, name: 'Yusuf' });
  await partner.inviteLeader({ id: slot.id, name: 'Rombongan Syawal', target: leader.email });
  const atHome = async () => (await daughter.listOrderGroups()).items[0];

  const phone = await open('/groups', leader);
  await press(phone, 'Accept');
  await field(phone, 'Your phone on the trip').fill('0812 0000 0100');
  await press(phone, 'Lead this group');
  await press(phone, 'Set meeting point');
  await fillIn(phone, { Place: 'Gate 79', Time: '2.00' });
  await press(phone, 'Send to everyone');
  await press(phone.getByRole('dialog', { name: 'Which time do you mean?' }), /^02:00/);
  await expect(phone.getByRole('heading', { name: 'Gate 79' })).toBeVisible();

  await context.setOffline(true);
  await press(phone, 'Start a roll call');
  await expect(phone.getByRole('checkbox')).toHaveText([/Slamet/, /Yusuf/]);
  await phone.getByRole('checkbox', { name: 'Slamet' }).click();
  await expect(phone.getByText('1 of 2 here')).toBeVisible();
  await expect(phone.getByText('sent once there is a signal')).toBeVisible();
  await expectAccessible(phone);
  expect(await atHome()).toMatchObject({ presence: [{ presentAt: null }] });
  await context.setOffline(false);
  await expect.poll(atHome).toMatchObject({ presence: [{ name: 'Slamet', presentAt: expect.any(String) }] });
});
