import type { Order, Payment } from '@sesafar/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { addDays, dayInRiyadh } from '@sesafar/rules';
import { onePage } from '../stand-ins/fake-data';
import { createFakeServer } from '../stand-ins/fake-server';
import { anOffering, anOrder, aUser, newId } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(() => new Promise(() => undefined)) }));

const now = new Date().toISOString();

test('an order rejected because its partner was suspended does not offer to book again', async () => {
  const user = aUser();
  const order: Order = {
    ...anOrder(user, anOffering()),
    status: 'rejected',
    balanceIdr: 0,
    timeline: [{ status: 'rejected', at: now, by: 'system', reason: 'partner_suspended', note: '' }],
  };
  await renderApp({ user, server: createFakeServer({ orders: [order] }), link: `/orders/${order.id}` });
  await screen.findByText('The partner can no longer take orders on Sesafar');
  expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
});

test('a quote that arrives late leaves the fee that the admin has typed', async () => {
  const asked = { id: newId(), reason: 'Ill', answer: '', hasLetter: false, travellerIds: null, feeIdr: 500_000 };
  const order: Order = {
    ...anOrder(aUser(), anOffering()),
    ...{ status: 'confirmed', relation: 'admin', paidIdr: 1_000_000, balanceIdr: 0, allowedActions: ['cancel'] },
    cancelRequest: { ...asked, state: 'open', createdAt: now, decidedAt: null },
  };
  const server = createFakeServer();
  const quote = { feeIdr: 500_000, refundIdr: 500_000 };
  server.handle({
    getOrder: () => order,
    getCancelQuote: () => new Promise((resolve) => setTimeout(resolve, 5000, quote)),
  });
  await renderApp({ user: aUser({ role: 'admin' }), server, link: `/orders/${order.id}` });
  await press('Cancel order');
  await type('Fee', '100.000');
  expect(screen.queryByText(/The quote is/)).toBeNull();
  await letTimePass(5000);
  await screen.findByText(/The quote is Rp 500\.000/);
  expect(screen.getByText('Rp 900.000')).toBeOnTheScreen();
});

test('the papers of a completed visa are fetched unasked, and those of a trip long over are not', async () => {
  const user = aUser();
  const endDate = addDays(dayInRiyadh(new Date()), -100);
  const orders = (['visa', 'package'] as const).map((category): Order => ({
    ...anOrder(user, anOffering()),
    ...{ category, endDate, status: 'completed', balanceIdr: 0 },
  }));
  const server = createFakeServer({ orders });
  server.handle({ getVoucher: () => new Promise(() => undefined) });
  await renderApp({ user, server, link: '/orders' });
  await waitFor(() => expect(server.callsTo('getVoucher')).toMatchObject([{ input: { id: orders[0]!.id } }]));
});

test('a top-up that was left unpaid stays in the wallet, and can be continued', async () => {
  const user = aUser({ walletEnabled: true });
  const topUp: Payment = {
    ...{ id: newId(), payerId: user.id, method: 'gateway', channel: null, state: 'open' },
    ...{ amountIdr: 250_000, receivedIdr: 0, applied: false, createdAt: now, settledAt: null },
  };
  const server = createFakeServer();
  server.handle({
    getWallet: () => ({ balanceIdr: 0 }),
    listWalletTx: () => onePage([]),
    listTopUps: () => onePage([topUp]),
    resumeTopUp: ({ id }) => ({ paymentId: id, paymentUrl: `https://gateway.test/pay/${id}` }),
  });
  await renderApp({ user, server, link: '/wallet' });
  await press('Continue the top-up of Rp 250.000');
  await waitFor(() =>
    expect(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0]).toBe(`https://gateway.test/pay/${topUp.id}`),
  );
});

test('a moved order says that it cancels free, and shows the hotel that was promised beside the new one', async () => {
  const [user, offering] = [aUser(), anOffering({ facts: { stays: [{ city: 'makkah', hotelName: 'Aziziyah' }] } })];
  const change = { at: now, by: 'partner' as const, names: [], note: 'The airline changed its days' };
  const order: Order = {
    ...anOrder(user, offering),
    ...{ status: 'confirmed', balanceIdr: 0, freeCancelUntil: '2099-01-01T00:00:00Z' },
    history: [
      { ...change, kind: 'reschedule', from: { startDate: '2098-03-15', endDate: '2098-03-23' } },
      { ...change, kind: 'revise_terms' },
    ],
  };
  const server = createFakeServer({ orders: [order] });
  server.handle({
    getVoucher: () => new Promise(() => undefined),
    getOrderTerms: () => ({ ...offering, promisedFacts: { stays: [{ city: 'makkah', hotelName: 'Ajyad' }] } }),
  });
  await renderApp({ user, server, link: `/orders/${order.id}` });
  expect(await screen.findByText('Before: 15–23 Mar 2098')).toBeOnTheScreen();
  expect(screen.getByText(/cancels with no fee until/)).toBeOnTheScreen();
  await press('See what changed');
  expect(await screen.findByText(/^Promised: .*Ajyad/)).toBeOnTheScreen();
  expect(screen.getByText(/^Now: .*Aziziyah/)).toBeOnTheScreen();
});

test('where the socket is blocked, the list of orders still follows the server', async () => {
  const [user, server] = [aUser(), createFakeServer()];
  Object.assign(server.socket, { connect: jest.fn(), active: true });
  await renderApp({ user, server, link: '/orders' });
  await letTimePass(1000);
  server.data.orders.push(anOrder(user, anOffering({ title: 'Umrah Rajab' })));
  await letTimePass(15_000);
  expect(await screen.findByText('Umrah Rajab')).toBeOnTheScreen();
});
