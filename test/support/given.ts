import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Input, Offering, Order } from '@sesafar/contract';
import { colors } from '@sesafar/design-tokens';
import {
  addDays,
  dayInRiyadh,
  MAX_TOPUP_IDR,
  type Category,
  type DocumentType,
  type PaymentMethod,
} from '@sesafar/rules';
import type { UserRow } from '../../apps/server/src/modules/people/users';
import { openAccount, type Account, type AccountHost } from '../../dev/accounts';
import type { Stack } from '../../dev/stack';
import type { Channel } from '../../dev/tools/gateway/charges';
import { payInSandbox } from '../../dev/tools/gateway/pay';

export type Person = Account & { email: string };
export type Seller = Person & { partnerId: string };

type OfferingWish = Partial<Input<'createOffering'>> & {
  partner?: Seller;
  category?: Category;
  /** Of the one slot, where `slots` is left out. */
  quota?: number;
  startsInDays?: number;
};

type OrderWish = OfferingWish & {
  pilgrim?: Person;
  offering?: Offering;
  by?: PaymentMethod;
  channel?: Channel;
  toppedUpIdr?: number;
  checkout?: Partial<Input<'placeOrder'>>;
};

export const newEmail = () => `${randomUUID()}@example.test`;

export function picture(width = 120, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: colors.olive } })
    .png()
    .toBuffer();
}

/** A checkout of the offering's first slot, for the booker alone, by gateway. */
export function checkoutOf(
  offering: Offering,
  booker: { id: string },
  changes?: Partial<Input<'placeOrder'>>,
): Input<'placeOrder'> {
  const travellerIds = changes?.travellerIds ?? [booker.id];
  return {
    offeringId: offering.id,
    slotId: offering.slots[0]!.id,
    travellerIds,
    quantity: travellerIds.length,
    paymentMethod: 'gateway',
    ...changes,
  };
}

/** Builds what a test starts from, through the API. Everything is new, so tests that share a server do not meet. */
export function createGiven(stack: AccountHost & Pick<Stack, 'clock'>) {
  const inDays = (days: number) => addDays(dayInRiyadh(stack.clock.now()), days);

  async function person(name: string, changes?: Partial<UserRow>): Promise<Person> {
    const email = newEmail();
    const account = await openAccount(stack, email, changes);
    const user = await account.updateMe({ name, language: 'en' });
    return { ...account, email, session: { ...account.session, user } };
  }

  const admin = ({ name = 'Nadia Putri' } = {}) => person(name, { role: 'admin' });

  async function pilgrim({ name = 'Siti Rahmawati', toppedUpIdr }: { name?: string; toppedUpIdr?: number } = {}) {
    const account = await person(name, { walletEnabled: toppedUpIdr !== undefined });
    for (let left = toppedUpIdr ?? 0; left > 0; left -= MAX_TOPUP_IDR) {
      await payInSandbox((await account.topUpWallet({ amountIdr: Math.min(left, MAX_TOPUP_IDR) })).paymentUrl);
    }
    return account;
  }

  async function partner({ category = 'package' as Category, companyName = 'Cahaya Zaitun' } = {}): Promise<Seller> {
    const account = await person('Hasan Basri');
    const { id } = await account.applyAsPartner({ companyName, licenseNo: 'U.001/2026', category });
    await (await admin()).approvePartner({ id });
    return { ...account, partnerId: id, session: { ...account.session, user: await account.getMe() } };
  }

  /** A published offering. Unless wished otherwise: a package at Rp 1.000.000, no documents, 45 seats, leaving in 60 days. */
  async function offering({ partner: given, category, quota = 45, startsInDays = 60, ...details }: OfferingWish = {}) {
    const seller = given ?? (await partner({ category }));
    const { id } = await seller.createOffering({
      title: 'Umrah Syawal, 9 days',
      description: 'Nine days in Makkah and Madinah.',
      city: 'makkah',
      priceIdr: 1_000_000,
      requiredDocs: [],
      slots: [{ startDate: inDays(startsInDays), endDate: inDays(startsInDays + 8), quota }],
      ...details,
    });
    const published = await seller.publishOffering({ id });
    return { partner: seller, offering: published, slot: published.slots[0]! };
  }

  async function file(owner: Account) {
    return (await owner.uploadFile({ file: new File([await picture()], 'scan.png') })).fileKey;
  }

  async function document(owner: Account, type: DocumentType = 'passport', details?: Partial<Input<'addDocument'>>) {
    const expiryDate = type === 'passport' ? inDays(3000) : undefined;
    return owner.addDocument({ type, fileKey: await file(owner), expiryDate, ...details });
  }

  /** A new account that follows `of`. */
  async function member(
    of: Account,
    {
      canBook = false,
      name = 'Ahmad Fauzi',
      toppedUpIdr,
    }: { canBook?: boolean; name?: string; toppedUpIdr?: number } = {},
  ) {
    const account = await pilgrim({ name, toppedUpIdr });
    const link = await account.acceptFamilyLink(
      await of.inviteFamily({ target: account.email, canBook }).then(({ id }) => ({ id })),
    );
    return { member: account, link };
  }

  /** Awaits payment, unless it is `by` wallet. With a given `offering`, give its `partner` too. */
  async function order({
    pilgrim: booker,
    offering: listed,
    by = 'gateway',
    channel: _,
    toppedUpIdr,
    checkout,
    ...wish
  }: OrderWish = {}) {
    const sale = listed ? { partner: wish.partner!, offering: listed, slot: listed.slots[0]! } : await offering(wish);
    const buyer = booker ?? (await pilgrim({ toppedUpIdr: toppedUpIdr ?? (by === 'wallet' ? 5_000_000 : undefined) }));
    const placed = await buyer.placeOrder(checkoutOf(sale.offering, buyer, { paymentMethod: by, ...checkout }));
    return { ...sale, pilgrim: buyer, order: placed };
  }

  async function pay(payer: Account, { id }: Order, channel?: Channel) {
    await payInSandbox((await payer.payOrder({ id, paymentMethod: 'gateway' })).paymentUrl, 'success', channel);
    return payer.getOrder({ id });
  }

  async function paidOrder(wish: OrderWish = {}) {
    const made = await order(wish);
    return wish.by === 'wallet' ? made : { ...made, order: await pay(made.pilgrim, made.order, wish.channel) };
  }

  async function confirmedOrder(wish?: OrderWish) {
    const made = await paidOrder(wish);
    await made.partner.acceptOrder({ id: made.order.id });
    return { ...made, order: await made.pilgrim.getOrder({ id: made.order.id }) };
  }

  /** An admin completes it, since a partner must wait for its dates. */
  async function completedOrder(wish?: OrderWish) {
    const made = await confirmedOrder(wish);
    const [{ id }, operator] = [made.order, await admin()];
    await operator.startOrder({ id });
    await operator.completeOrder({ id });
    return { ...made, order: await made.pilgrim.getOrder({ id }) };
  }

  return {
    inDays,
    pilgrim,
    member,
    partner,
    admin,
    offering,
    file,
    document,
    order,
    pay,
    paidOrder,
    confirmedOrder,
    completedOrder,
  };
}

export type Given = ReturnType<typeof createGiven>;
