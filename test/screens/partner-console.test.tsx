import { Refusal, type Order, type Partner } from '@sesafar/contract';
import { addDays, dayInRiyadh } from '@sesafar/rules';
import { act, screen } from '@testing-library/react-native';
import { ConnectionError } from '@/lib/connection-error';
import { findDateProblem } from '@/lib/console/partner/date-problems';
import { createFakeServer } from '../stand-ins/fake-server';
import { anOffering, anOrder, aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

async function openConsole(page: (offeringId: string) => string, waiting: Order[] = []) {
  const user = aUser({ role: 'partner' });
  const offering = anOffering({
    priceIdr: 31_900_000,
    facts: { itinerary: [{ title: 'Madinah' }, { title: 'Makkah' }] },
  });
  const partner: Partner = {
    ...offering.partner,
    category: 'package',
    about: '',
    userId: user.id,
    state: 'approved',
    note: '',
    appliedAt: user.createdAt,
  };
  const server = createFakeServer();
  server.handle({
    getPartnerApplication: () => partner,
    getOwnOffering: () => offering,
    updateOffering: () => offering,
    countUnreadPartnerThreads: () => ({ unread: 0 }),
    getPartnerOverview: () => ({
      waitingOrders: 0,
      activeOrders: 0,
      publishedOfferings: 1,
      draftOfferings: 0,
      waiting,
      departures: [],
      sales: { month: '2027-01', orders: 0, paidIdr: 0, refundedIdr: 0, netIdr: 0 },
    }),
  });
  return renderApp({ user, server, link: page(offering.id) });
}

async function openEditor() {
  const app = await openConsole((id) => `/partner/offerings/${id}`);
  await screen.findByText('The basics');
  return app;
}

test('a new price and a rearranged itinerary outlive the app, and say that orders keep their price', async () => {
  const { server, restart } = await openEditor();
  await type('Price per person', '32.500.000');
  await type('Included', '- Visa\n\n ✅Zamzam \n3. 5.5 kg of dates');
  await type('Extra for triple', 'two');
  await press('Move Day 2 earlier');
  await letTimePass(1000);

  await restart();
  await screen.findByText(/^Your unsaved changes have been restored: (?=.*Price)(?=.*Included)(?=.*Itinerary)/);
  expect(screen.getByText(/^Existing orders keep .* Rp 32\.500\.000 instead of Rp 31\.900\.000/)).toBeOnTheScreen();
  await press('Save changes');
  await screen.findByText('Offering saved');
  expect(server.callsTo('updateOffering')).toMatchObject([
    {
      input: {
        priceIdr: 32_500_000,
        inclusions: ['Visa', 'Zamzam', '5.5 kg of dates'],
        facts: { itinerary: [{ title: 'Makkah' }, { title: 'Madinah' }] },
      },
    },
  ]);
});

test('a change that was put back leaves nothing unsaved', async () => {
  const { restart } = await openEditor();
  await type('Price per person', '1');
  await type('Price per person', '31900000');
  await letTimePass(1000);
  await restart();
  await screen.findByText('The basics');
  expect(screen.queryByText(/^Your unsaved changes/)).toBeNull();
});

test('a save whose connection drops is sent once more, and only then is the partner asked to try again', async () => {
  const { server } = await openEditor();
  server.handle({ updateOffering: () => Promise.reject(new ConnectionError('offline')) });
  await type('Price per person', '32.500.000');
  await press('Save changes');
  expect(await screen.findByText(/the answer was lost\. Try again/)).toBeOnTheScreen();
  expect(server.callsTo('updateOffering')).toHaveLength(2);
});

test('a new season cannot start on a day that has passed, and a running one keeps its start', () => {
  const today = dayInRiyadh(new Date());
  const [hotel, season] = [
    { category: 'hotel', daily: true } as const,
    { startDate: addDays(today, -300), endDate: addDays(today, 90) },
  ];
  expect(findDateProblem(hotel, season)?.field).toBe('startDate');
  expect(findDateProblem(hotel, season, season)).toBeUndefined();
  expect(findDateProblem(hotel, { ...season, startDate: today })).toBeUndefined();
});

test('a waiting order whose documents are still to come does not say that it needs none', async () => {
  const task = { travellerId: 'sumarni', travellerName: 'Sumarni', type: 'passport', reason: 'missing' } as const;
  const order: Order = {
    ...anOrder(aUser(), anOffering()),
    relation: 'partner',
    allowedActions: [],
    status: 'paid',
    requiredDocs: [],
    laterDocs: ['passport'],
    documentTasks: [task],
    docsDueDate: '2057-01-18',
  };
  await openConsole(() => '/partner', [order]);
  expect(await screen.findByText(/^Documents due 18 Jan/)).toBeOnTheScreen();
});

test('a suspension closes the console and says what happens to the orders', async () => {
  const { server } = await openEditor();
  await letTimePass(1000);
  server.handle({
    getPartnerApplication() {
      throw new Refusal('account_suspended');
    },
  });
  act(() => server.socket.push('disconnect'));
  expect(await screen.findByText('This partner account is suspended')).toBeOnTheScreen();
  expect(screen.queryByText('Save changes')).toBeNull();
});
