import type { Page } from '@playwright/test';
import { picture } from '../support/given';
import { expect, expectAccessible, test } from './support';

async function write(page: Page, field: 'Message' | 'Reply', text: string): Promise<void> {
  await page.getByRole('textbox', { name: field }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

const bubbles = (page: Page) => page.getByRole('group', { name: /^(Incoming|Outgoing)$/ });

test('a pilgrim and the team chat about an order across a lost connection', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const { pilgrim, order } = await given.confirmedOrder({ pilgrim: await given.pilgrim({ name: 'Ratna Dewi' }) });
  const [phone, office] = await Promise.all([
    open(`/orders/${order.id}`, pilgrim),
    openOnAnotherDevice('/admin/chats', await given.admin()),
  ]);

  await phone.getByRole('button', { name: 'Chat', exact: true }).click();
  await write(phone, 'Message', 'My mother needs a wheelchair');
  await office.getByRole('button', { name: /Ratna Dewi.*Waiting/ }).click();
  await expect(office.getByRole('button', { name: new RegExp(`${order.code}.*Confirmed`) })).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Read', exact: true })).toBeVisible();

  await phone.context().setOffline(true);
  await expect(phone.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await write(phone, 'Message', 'For tawaf too');
  await write(office, 'Message', 'We have told the partner');
  await expect(office.getByRole('img', { name: 'Sent' })).toBeVisible();
  await phone.context().setOffline(false);
  for (const side of [phone, office])
    await expect(bubbles(side)).toHaveText([/For tawaf too/, /We have told/, /My mother/]);

  await phone.getByRole('button', { name: 'Attach a file' }).click();
  const chooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name: 'letter.png', mimeType: 'image/png', buffer: await picture() });
  await phone.getByRole('button', { name: 'Send file' }).click();
  await expect(office.getByRole('button', { name: 'Photo' }).locator('img')).toBeVisible();
  await expectAccessible(office);

  await office.getByRole('button', { name: 'Mark closed' }).click();
  await expect(phone.getByText('This chat is closed')).toBeVisible();
});

test('a question that the FAQ lacks becomes a ticket, an answer and a new entry', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const [phone, office] = await Promise.all([
    open('/help', await given.pilgrim()),
    openOnAnotherDevice('/admin/tickets', await given.admin()),
  ]);

  await phone.getByRole('searchbox').fill('Zamzam');
  await expect(phone.getByText('No answer found')).toBeVisible();
  await phone.getByRole('button', { name: 'Send a ticket' }).click();
  await phone.getByRole('textbox', { name: 'What happened?' }).fill('How much may I take home?');
  await phone.getByRole('button', { name: 'Send ticket' }).click();

  await office.getByRole('button', { name: /Zamzam/ }).click();
  await write(office, 'Reply', 'Five litres');
  await expect(bubbles(phone).first()).toContainText('Five litres');
  await phone.getByRole('button', { name: 'Yes, close it' }).click();
  await expect(phone.getByText('This ticket is closed')).toBeVisible();

  await office.goto('/admin/content/faq');
  await office.getByRole('button', { name: 'Add a question' }).click();
  const entry = {
    'Question in Indonesian': 'Boleh bawa zamzam?',
    'Answer in Indonesian': 'Tanyakan ke maskapai.',
    'Question in English': 'May I take zamzam?',
    'Answer in English': 'Ask your airline.',
  };
  for (const [name, text] of Object.entries(entry)) await office.getByRole('textbox', { name }).fill(text);
  await office.getByRole('button', { name: 'Save and publish' }).click();
  await expect(office.getByRole('dialog')).toBeHidden();

  await phone.goto('/help');
  await phone.getByRole('searchbox').fill('zamzam');
  await expect(phone.getByText('Ask your airline.')).toBeVisible();
  await expectAccessible(phone);
});

test("a broadcast rings the pilgrim's bell", async ({ given, open, openOnAnotherDevice }) => {
  const [phone, office] = await Promise.all([
    open('/', await given.pilgrim()),
    openOnAnotherDevice('/admin/broadcast', await given.admin()),
  ]);

  await office.getByRole('radio', { name: 'Pilgrims' }).click();
  await office.getByRole('textbox', { name: 'Title' }).fill('Heat warning');
  await office.getByRole('textbox', { name: 'Message' }).fill('Stay in the shade at noon.');
  await office.getByRole('button', { name: 'Review and send' }).click();
  await office
    .getByRole('dialog', { name: /^Send to \d+ pe/ })
    .getByRole('button', { name: 'Send now' })
    .click();
  await expect(office.getByText(/^Sent to \d+$/).first()).toBeVisible();

  await phone.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(phone.getByRole('button', { name: /Heat warning.*New.*Stay in the shade/ })).toBeVisible();
  await phone.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(phone.getByRole('button', { name: /Heat warning/ })).not.toContainText('New');
});
