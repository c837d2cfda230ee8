import { Refusal, type Offering, type Payment } from '@sesafar/contract';
import type { PaymentState } from '@sesafar/rules';
import { act, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { ConnectionError } from '@/lib/connection-error';
import { findById } from '../stand-ins/fake-data';
import { moveOrder } from '../stand-ins/fake-orders';
import { createFakeServer } from '../stand-ins/fake-server';
import { anOffering, aSlot, aUser, newId } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAYMENT_URL = 'https://gateway.test/pay/1';

async function openCheckout() {
  const [user, offering] = [aUser(), anOffering()];
  const server = createFakeServer({ offerings: [offering] });
  server.handle({
    payOrder({ id }) {
      const order = findById(server.data.orders, id);
      const attempt: Payment = {
        id: newId(),
        payerId: user.id,
        method: 'gateway',
        channel: null,
        state: 'open',
        amountIdr: order.totalIdr,
        receivedIdr: 0,
        applied: false,
        createdAt: order.createdAt,
        settledAt: null,
      };
      order.payments.push(attempt);
      return { order: { ...order, allowedActions: ['pay', 'cancel'] }, paymentUrl: PAYMENT_URL };
    },
  });
  let closeBrowser = (): void => undefined;
  jest
    .mocked(openAuthSessionAsync)
    .mockReset()
    .mockImplementation(() => new Promise((resolve) => (closeBrowser = () => resolve({ type: 'success', url: '' }))));

  /** The payer comes back from the system browser, with the attempt in this state on the server. */
  async function comeBack(state: PaymentState): Promise<void> {
    const order = server.data.orders[0]!;
    Object.assign(order.payments.at(-1)!, { state, applied: state === 'succeeded' });
    if (state === 'succeeded') moveOrder(order, 'pay', 'pilgrim');
    closeBrowser();
    await letTimePass(100);
  }

  const app = await renderApp({ user, server, link: `/checkout?offeringId=${offering.id}` });
  await screen.findByText('Ready');
  return { ...app, offering, comeBack };
}

async function confirm(): Promise<void> {
  await press('Confirm and pay');
  await screen.findByText('Waiting for your payment');
}

test('the return from the system browser shows what the server says, and a failure can be retried', async () => {
  const { server, comeBack } = await openCheckout();
  await confirm();
  expect(jest.mocked(openAuthSessionAsync).mock.calls.map(([url]) => url)).toEqual([PAYMENT_URL]);
  expect(server.callsTo('payOrder')).toMatchObject([{ input: { returnTo: 'app' } }]);

  await comeBack('failed');
  expect(screen.getByText('The payment failed')).toBeOnTheScreen();
  await press('Retry payment');
  await comeBack('succeeded');
  expect(screen.getByText('Alhamdulillah, payment received')).toBeOnTheScreen();
  expect(server.data.orders).toHaveLength(1);
});

test('a payment that gets no answer is still waiting after 45 s, with a retry and the countdown', async () => {
  const { comeBack } = await openCheckout();
  await confirm();
  await comeBack('open');
  expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();
  await letTimePass(46_000);
  expect(screen.getByText('Still waiting for your payment')).toBeOnTheScreen();
  expect(screen.getByText(/^59:\d\d left to pay$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry payment' })).toBeEnabled();
});

test('the draft survives closing the app, and goes once its order is placed', async () => {
  const { server, restart } = await openCheckout();
  await type('Notes for the partner', 'A wheelchair, please');
  await restart('/orders');
  await press(/Finish your booking/);
  expect(await screen.findByDisplayValue('A wheelchair, please')).toBeOnTheScreen();

  await confirm();
  expect(server.data.orders).toMatchObject([{ notes: 'A wheelchair, please' }]);
  await restart('/orders');
  await screen.findByText('Awaiting payment');
  expect(screen.queryByText('Finish your booking')).toBeNull();
});

test('offline, Confirm says so and queues nothing, and a price that changed meanwhile is accepted first', async () => {
  const { server, offering } = await openCheckout();
  act(() => server.setOnline(false));
  await press('Confirm and pay');
  expect(screen.getAllByText("You're offline")).toHaveLength(2);

  Object.assign(offering, { priceIdr: 33_000_000, cancelFees: [{ daysBefore: 365, percent: 40 }] });
  act(() => server.setOnline(true));
  expect(await screen.findByText('Before: Rp 31.900.000 per person')).toBeOnTheScreen();
  expect(screen.getByText('Now: Rp 33.000.000 per person')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm and pay' })).toBeDisabled();
  expect(screen.getByText('Now: From now on: 40%')).toBeOnTheScreen();
  expect(server.callsTo('placeOrder')).toEqual([]);

  await press('Accept the changes');
  await confirm();
  expect(server.callsTo('placeOrder')).toMatchObject([{ input: { expectedTotalIdr: 33_000_000 } }]);
});

test('a checkout whose reply was lost is found after the app is closed, and Orders stops calling it a draft', async () => {
  const { server, restart } = await openCheckout();
  await type('Notes for the partner', 'A wheelchair, please');
  server.loseNextReply('placeOrder');
  server.handle({ recoverCheckout: () => Promise.reject(new ConnectionError('timeout')) });
  await press('Confirm and pay');
  expect(await screen.findByText('Checking on your order')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm and pay' })).toBeDisabled();

  await restart('/orders');
  expect(await screen.findByText(/We are checking whether it went through/)).toBeOnTheScreen();
  server.handle({ recoverCheckout: () => ({ orderId: server.data.orders[0]!.id }) });
  await letTimePass(3000);
  expect(await screen.findByText(/^Your order .* went through$/)).toBeOnTheScreen();
  expect(screen.queryByText('Finish your booking')).toBeNull();
  expect(server.callsTo('recoverCheckout').at(-1)!.input).toEqual({
    key: server.callsTo('placeOrder')[0]!.idempotencyKey,
  });
});

test('after a declined payment, booking the same date offers the open order, and another only if asked', async () => {
  const { server, comeBack, restart } = await openCheckout();
  await confirm();
  await comeBack('failed');

  await restart();
  expect(await screen.findByText('You already hold this date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm and pay' })).toBeDisabled();
  await press('Pay that order');
  await screen.findByText('Waiting for your payment');
  expect(server.data.orders).toMatchObject([{ payments: [{ state: 'failed' }, { state: 'open' }] }]);

  await restart();
  await press('Book another');
  await confirm();
  expect(server.data.orders).toHaveLength(2);
});

test('with several dates none is chosen unasked, and too few beds or a shared passport number are named', async () => {
  const hotel: Partial<Offering> = { category: 'hotel', unit: 'room', facts: { beds: 2 } };
  const offering = anOffering({ ...hotel, slots: [aSlot({ quota: 3 }), aSlot({ quota: 4 })] });
  const server = createFakeServer({ offerings: [offering] });
  const ready = { kinship: '', tie: 'care' as const, alreadyBooked: false, problems: [] };
  const travellers = ['Sumarni', 'Slamet', 'Dewi'].map((name) => ({ ...ready, id: newId(), name }));
  server.handle({ prepareCheckout: () => ({ travellers, pilgrims: [] }) });
  await renderApp({ user: aUser(), server, link: `/checkout?offeringId=${offering.id}` });
  await screen.findByText('To continue, choose when.');

  await press(/4 rooms left/, 'radio');
  for (const { name } of travellers) await press(new RegExp(name), 'checkbox');
  expect(screen.getByText('3 travellers, but 2 beds')).toBeOnTheScreen();
  await press('Book 2 rooms');
  expect(screen.getByText('2 × Rp 31.900.000')).toBeOnTheScreen();

  const problems = [{ reason: 'same_number' as const, travellerId: travellers[1]!.id, travellerName: 'Slamet' }];
  server.handle({ placeOrder: () => Promise.reject(new Refusal('document_missing', { problems })) });
  await press('Confirm and pay');
  expect(await screen.findByText(/^Slamet’s passport has the same number/)).toBeOnTheScreen();
});
