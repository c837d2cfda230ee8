import type { Page } from '@playwright/test';
import type { RouteName } from '@sesafar/contract';
import type { Given, Person } from '../../support/given';
import { choose, chooseScan, fillIn, press } from './controls';

interface Stage {
  page: Page;
  given: Given;
  open: (path: string, account: Person) => Promise<Page>;
}

/** Gives the tap that sends it, unless opening the screen does. */
type Approach = (stage: Stage) => Promise<(() => Promise<void>) | undefined>;

const tap = (page: Page, name: string) => () => page.getByRole('button', { name, exact: true }).last().click();

/** A form behind a button, or at its address if `opener` is empty. */
function form(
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

const also =
  (approach: Approach, step: (stage: Stage) => Promise<unknown>): Approach =>
  async (stage) => {
    const send = await approach(stage);
    await step(stage);
    return send;
  };

type Start = Parameters<typeof form>[0];
const asPilgrim =
  (path: string): Start =>
  async (given) => [path, await given.pilgrim({ toppedUpIdr: 0 })];
const asAdmin =
  (path: string): Start =>
  async (given) => [path, await given.admin()];
const aboutSomeone =
  (path: string): Start =>
  async (given) => [`${path}?id=${(await given.pilgrim({ toppedUpIdr: 750_000 })).id}`, await given.admin()];
const atOrder =
  (state: 'confirmedOrder' | 'completedOrder', as: 'pilgrim' | 'partner', part = ''): Start =>
  async (given) => {
    const made = await given[state]();
    return [`/orders/${made.order.id}${part}`, made[as]];
  };
const atOffering: Start = async (given) => {
  const { partner, offering } = await given.offering();
  return [`/partner/offerings?id=${offering.id}`, partner];
};

const uploadPhoto = also(form(asPilgrim('/documents'), '', {}, 'Upload'), async ({ page }) => {
  await press(page, /^Photo/);
  await chooseScan(page);
});

/**
 * For each kind of thing: the table in which it ends up, how a person makes it from a cold start and, where the app
 * learns the outcome without a second tap, what it then shows.
 */
export const creations: Partial<Record<RouteName, [table: string, approach: Approach, shows?: string]>> = {
  placeOrder: [
    'orders',
    async ({ page, given, open }) => {
      const { offering } = await given.offering({ category: 'hotel' });
      await open(`/checkout?offeringId=${offering.id}`, await given.pilgrim({ toppedUpIdr: 5_000_000 }));
      await page.getByRole('radio', { name: /^Wallet/ }).click();
      return tap(page, 'Confirm and pay');
    },
    'Alhamdulillah, payment received',
  ],
  topUpWallet: ['payments', form(asPilgrim('/wallet'), 'Top up', { Amount: '250.000' }, 'Continue to payment')],
  addTraveller: ['travellers', form(asPilgrim('/documents'), 'Add a traveller', { 'Full name': 'Sumarni' }, 'Save')],
  uploadFile: ['documents', uploadPhoto, 'In review'],
  addDocument: ['documents', uploadPhoto, 'In review'],
  inviteFamily: [
    'family_links',
    form(asPilgrim('/family'), 'Invite family', { 'Phone number or e-mail': 'ahmad@example.test' }, 'Send invitation'),
  ],
  createGroup: [
    'companion_groups',
    form(asPilgrim('/groups'), 'Start a group', { 'Group name': 'Al-Ikhlas' }, 'Create group'),
  ],
  openTicket: [
    'tickets',
    form(asPilgrim('/help'), 'Send a ticket', { Subject: 'Luggage', 'What happened?': 'How much?' }, 'Send ticket'),
  ],
  replyToTicket: [
    'ticket_replies',
    form(
      async (given) => {
        const pilgrim = await given.pilgrim();
        return [`/help/tickets/${(await pilgrim.openTicket({ subject: 'Koper', body: 'Berapa kilo?' })).id}`, pilgrim];
      },
      '',
      { Reply: 'And hand luggage?' },
      'Send',
    ),
  ],
  openThread: [
    'chat_threads',
    async ({ given, open }) => void (await open('/help/chat', await given.pilgrim())),
    'Message',
  ],
  requestCancellation: [
    'cancel_requests',
    form(atOrder('confirmedOrder', 'pilgrim'), 'Ask to cancel', { Reason: 'I am ill' }, 'Send request'),
    'Cancellation request',
  ],
  reviewOrder: [
    'reviews',
    also(form(atOrder('completedOrder', 'pilgrim'), 'Rate and review', {}, 'Send review'), ({ page }) =>
      choose(page, '5 stars'),
    ),
    'Book again',
  ],
  applyAsPartner: [
    'partners',
    also(
      form(
        asPilgrim('/partner/apply'),
        '',
        { 'Company name': 'Safar Barokah', 'Licence number': 'U.1/2026' },
        'Send application',
      ),
      ({ page }) => choose(page, 'Package'),
    ),
    'Withdraw application',
  ],

  createOffering: [
    'offerings',
    form(
      async (given) => ['/partner', await given.partner()],
      'New offering',
      { Name: 'Umrah Rajab', 'Price per person': '31.900.000' },
      'Publish',
    ),
  ],
  duplicateOffering: ['offerings', form(atOffering, 'Duplicate', {}, 'Duplicate')],
  addOfferingSlots: [
    'slots',
    also(form(atOffering, 'Add dates', { Quota: '45' }, 'Add dates'), ({ page, given }) =>
      fillIn(page, { 'First day': given.inDays(90), 'Last day': given.inDays(98) }),
    ),
  ],
  sendAnnouncement: [
    'announcements',
    form(
      async (given) => {
        const { partner, slot } = await given.confirmedOrder();
        return [`/partner/quota?id=${slot.id}`, partner];
      },
      'Announce',
      { Announcement: 'We meet at Terminal 3' },
      'Send announcement',
    ),
  ],
  attachOrderFile: [
    'order_files',
    also(
      form(atOrder('confirmedOrder', 'partner', '/voucher'), 'Attach', { 'What is it?': 'Visa' }, 'Attach file'),
      ({ page }) => chooseScan(page),
    ),
  ],

  sendBroadcast: [
    'broadcasts',
    also(
      form(asAdmin('/admin/broadcast'), '', { Title: 'New payout day', Message: 'Fridays' }, 'Send now'),
      async ({ page, given }) => {
        await given.partner();
        await choose(page, 'Partners');
        await press(page, 'Review and send');
      },
    ),
  ],
  createArticle: [
    'articles',
    form(asAdmin('/admin/content/articles'), 'New article', { Title: 'Packing', Text: 'Light' }, 'Save draft'),
  ],
  addFaqEntry: [
    'faq_entries',
    form(
      asAdmin('/admin/content/faq'),
      'Add a question',
      {
        'Question in Indonesian': 'Koper?',
        'Answer in Indonesian': 'Satu.',
        'Question in English': 'Bags?',
        'Answer in English': 'One.',
      },
      'Save and publish',
    ),
  ],
  addVideo: [
    'videos',
    form(asAdmin('/admin/content/videos'), 'Add video', { Title: 'Sai', 'Video ID': 'sai' }, 'Save'),
  ],
  addEmergencyNumber: [
    'emergency_numbers',
    form(
      asAdmin('/admin/content/numbers'),
      'Add number',
      { Number: '1966', 'Name in Indonesian': 'Layanan', 'Name in English': 'Care' },
      'Save',
    ),
  ],
  payOutWallet: [
    'ledger',
    form(
      aboutSomeone('/admin/wallets'),
      'Pay out',
      { Amount: '250.000', Bank: 'BSI', 'Account number': '7001234567', 'Transfer reference': 'TRX-1' },
      'Record the payout',
    ),
  ],
  openThreadWithUser: ['chat_threads', form(aboutSomeone('/admin/people'), '', {}, 'Chat')],
};
