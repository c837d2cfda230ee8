import { randomUUID } from 'node:crypto';
import type { Parsed } from '@sesafar/contract';
import { paymentLinks } from '@sesafar/database';
import { isBuyer, linkAmountIdr, linkStateOf } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import type { Services } from '../../services';
import { readBalance } from '../ledger/wallets';
import { requireWallet } from '../wallet/read-wallet';
import { actAs, actOnOrder } from './act-on-order';
import { requireRelation } from './audience';
import { asPayer, commandOrder } from './command-order';
import { loadOrder, lockOrder, pilgrimFirstNameOf, type WholeOrder } from './load-order';
import { lockToPay, openPaymentPage } from './open-payment-page';
import { linkPage } from './pages';

function showLink({ settings, clock }: Services, order: WholeOrder, id: string): Answer<'sendPaymentLink'> {
  const link = found(order.links.filter((each) => each.id === id));
  const [amountIdr, state] = [linkAmountIdr(order, link), linkStateOf(order, link, clock.now())];
  return { ...link, amountIdr, state, url: settings.appUrl + linkPage(id) };
}

export async function sendPaymentLink(
  services: Services,
  viewer: Viewer,
  { id, amountIdr }: Parsed<'sendPaymentLink'>,
): Promise<Answer<'sendPaymentLink'>> {
  const made = await services.transactOnce(async (tx) => {
    const linkId = randomUUID();
    await actAs(tx, viewer, await lockOrder(tx, id), { kind: 'send_link', linkId, amountIdr });
    return { id: linkId };
  });
  return showLink(services, await loadOrder(services.db, id), made.id);
}

export async function listPaymentLinks(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'listPaymentLinks'>,
): Promise<Answer<'listPaymentLinks'>> {
  const order = await loadOrder(services.db, id);
  permit(isBuyer(await requireRelation(services.db, viewer, order)));
  const links = order.links.map((link) => showLink(services, order, link.id));
  return { items: links.filter(({ state }) => state === 'open'), nextCursor: null };
}

export async function withdrawPaymentLink(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'withdrawPaymentLink'>,
): Promise<void> {
  const { orderId } = await findById(services.db, paymentLinks, id);
  await actOnOrder(services, viewer, orderId, { kind: 'withdraw_link', linkId: id });
}

export async function getPaymentLink(
  services: Services,
  holder: Viewer,
  { id }: Parsed<'getPaymentLink'>,
): Promise<Answer<'getPaymentLink'>> {
  const order = await loadOrder(services.db, (await findById(services.db, paymentLinks, id)).orderId);
  const attempts = order.payments.filter(({ linkId, payerId }) => linkId === id && payerId === holder.id);
  return {
    ...showLink(services, order, id),
    title: order.title,
    partnerName: order.partner.companyName,
    pilgrimFirstName: pilgrimFirstNameOf(order),
    payment: attempts.find(({ applied }) => applied) ?? attempts.at(-1) ?? null,
  };
}

export async function payByLink(
  services: Services,
  payer: Viewer,
  { id: linkId, paymentMethod, returnTo }: Parsed<'payByLink'>,
): Promise<Answer<'payByLink'>> {
  const paying = { id: (await findById(services.db, paymentLinks, linkId)).orderId, linkId, returnTo };
  if (paymentMethod === 'gateway') return openPaymentPage(services, payer, paying);
  requireWallet(payer);
  await services.transactOnce(async (tx) => {
    const order = await lockToPay(tx, payer, paying);
    const walletIdr = await readBalance(tx, payer.id);
    commandOrder(tx, order, { kind: 'pay', linkId, walletIdr, ...asPayer(order, { payerId: payer.id, linkId }) });
  });
  return {};
}
