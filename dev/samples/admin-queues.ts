import type { Order } from '@sesafar/contract';
import { openAccount } from '../accounts';
import { payInSandbox } from '../tools/gateway/pay';
import { pickDates } from './booking';
import { fileDocuments } from './documents';
import { addHousehold, sampleEmail, type Members } from './people';
import { HOUR } from './timeline';
import { cycle, type Household, type Listed, type Story, type World } from './world';

const signUp = ({ stack }: World, ...members: Members): Promise<Household> =>
  addHousehold(stack, sampleEmail(members[0][0]), members);

/** By bank transfer, which the gateway cannot send back. */
async function buy(world: World, buyer: Household, offering: Listed, slot: number): Promise<Pick<Order, 'id'>> {
  const checkout = {
    offeringId: offering.id,
    ...pickDates(world, { offering, slot }),
    travellerIds: buyer.travellerIds,
    quantity: 1,
  };
  const { id } = await buyer.placeOrder({ ...checkout, paymentMethod: 'gateway' });
  await payInSandbox((await buyer.payOrder({ id, paymentMethod: 'gateway' })).paymentUrl, 'success', 'bank_transfer');
  return { id };
}

const changeOfPlans: Story = (world) => {
  const { at, stack } = world;
  const [trip, guide] = [world.offering('Umrah Hemat 9 Hari dari Palembang'), world.offering('Mutawif Pribadi')];
  at(-6, async () => {
    const buyer = await signUp(world, ['Hendra Gunawan', 'male', '1974-03-09']);
    fileDocuments(world, { owner: buyer, types: ['passport'], on: -6 + HOUR });
    at(-4, async () => {
      const booked = await buy(world, buyer, trip, 2);
      await trip.seller.acceptOrder(booked);
      at(-5 * HOUR, async () => {
        await buyer.requestCancellation({
          ...booked,
          reason: 'Istri saya dirawat di rumah sakit, jadi saya belum bisa berangkat.',
        });
        const { refunds } = await buyer.cancelOrder(await buy(world, buyer, guide, 8));
        await stack.server.runDeadlines();
        await buyer.setRefundAccount({
          id: cycle(refunds, 0).id,
          bankName: 'BSI',
          accountNo: '7001234567',
          accountName: 'Hendra Gunawan',
        });
      });
    });
  });
};

const stuckRefund: Story = (world) => {
  const guide = world.offering('Mutawif Pribadi');
  world.at(-2, async () => {
    const buyer = await signUp(world, ['Rukmini Astuti', 'female', '1969-05-21']);
    const { id, payments } = await buyer.getOrder(await buy(world, buyer, guide, 8));
    await world.stack.charges.edit(cycle(payments, 0).id, (charge) => (charge.stuck = true));
    await buyer.cancelOrder({ id });
  });
};

const blurredPassport: Story = (world) => {
  const { at } = world;
  const trip = world.offering('Umrah Hemat 9 Hari dari Palembang');
  at(-3, async () => {
    const buyer = await signUp(world, ['Wulan Sari', 'female', '1981-12-02']);
    const rejectReason = 'Fotonya buram. Mohon foto ulang di tempat terang, tanpa lampu kilat.';
    fileDocuments(world, { owner: buyer, types: ['passport'], on: -2, rejectReason });
    fileDocuments(world, { owner: buyer, types: ['photo', 'vaccination'], on: -2 * HOUR });
    at(-2 + HOUR, async () => trip.seller.acceptOrder(await buy(world, buyer, trip, 1)));
  });
};

const closedWallet: Story = (world) => {
  const { admin } = world.logins;
  world.at(-2, async () => {
    const owner = await signUp(world, ['Taufik Hidayat', 'male', '1965-06-28']);
    await admin.updateUser({ id: owner.id, walletEnabled: true });
    for (const outcome of ['success', 'wrong_amount'] as const)
      await payInSandbox((await owner.topUpWallet({ amountIdr: 750_000 })).paymentUrl, outcome, 'bank_transfer');
    await admin.updateUser({ id: owner.id, walletEnabled: false });
  });
};

const cheapPackage: Story = ({ at, date, offering }) => {
  const { id: modelId, seller } = offering('Umrah Hemat 9 Hari dari Palembang');
  at(-1, async () => {
    const { id, photos } = await seller.duplicateOffering({ id: modelId, title: 'Umrah Promo Akhir Musim 9 Hari' });
    await seller.updateOffering({ id, photos: photos.toReversed(), priceIdr: 19_900_000 });
    await seller.addOfferingSlots({ id, startDate: date(101), endDate: date(109), quota: 45 });
    await seller.publishOffering({ id });
  });
};

/** One of its two orders is overdue too. */
const suspendedPartner: Story = (world) => {
  const {
    at,
    date,
    stack,
    logins: { admin },
  } = world;
  at(-9, async () => {
    const companyName = 'Najd Kilat Trans';
    const seller = await openAccount(stack, sampleEmail(companyName), { name: companyName });
    const { id } = await seller.applyAsPartner({ companyName, licenseNo: 'TGA 35/990841', category: 'transport' });
    await admin.approvePartner({ id });
    const draft = await seller.createOffering({
      title: 'Sedan Bandara Jeddah ke Madinah',
      description: 'Mobil pribadi untuk tiga penumpang dan tiga koper.',
      city: 'jeddah',
      priceIdr: 2_400_000,
      unit: 'vehicle',
      requiredDocs: [],
      slots: [-4, 13].map((day) => ({ startDate: date(day), endDate: date(day), quota: 5 })),
    });
    const ride = { ...(await seller.publishOffering({ id: draft.id })), seller };
    const buyer = await signUp(world, ['Agus Salim', 'male', '1977-10-08']);
    for (const slot of ride.slots.keys()) await seller.acceptOrder(await buy(world, buyer, ride, slot));
    at(-2, () =>
      admin.suspendPartner({ id, note: 'Sopir tidak datang menjemput, dan kantornya tidak bisa dihubungi.' }),
    );
  });
};

/** Something in each queue of the Admin Console that no other story fills. */
export const adminQueues: Story = (world) => {
  for (const story of [changeOfPlans, stuckRefund, blurredPassport, closedWallet, cheapPackage, suspendedPartner])
    story(world);
};
