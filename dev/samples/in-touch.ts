import { randomUUID } from 'node:crypto';
import type { Order } from '@sesafar/contract';
import type { Account } from '../accounts';
import { HOUR, MINUTE } from './timeline';
import { cycle, type Story, type World } from './world';

async function orderOf(pilgrim: Account, title: string): Promise<Order> {
  const order = (await pilgrim.listOrders({ tab: 'active' })).items.find((each) => each.title.startsWith(title));
  if (!order) throw new Error(`The samples have no active order of "${title}"`);
  return order;
}

/** The pilgrim's lines and the partner's, in turn. */
function chat({ at, logins }: World, pilgrim: Account, title: string, on: number, lines: string[]): void {
  lines.forEach((text, turn) =>
    at(on + 4 * turn * MINUTE, async () => {
      const { id } = await pilgrim.openThread({ orderId: (await orderOf(pilgrim, title)).id, with: 'partner' });
      const writer = turn % 2 ? logins.partner : pilgrim;
      await writer.markThreadRead({ id, seq: (await writer.postMessage({ id, text })).seq });
    }),
  );
}

const TRIP = 'Umrah Reguler';

/** The pilgrim's chat with her agency, the copies that she sent it, and two reports. */
export const inTouch: Story = (world) => {
  const {
    at,
    crowd,
    logins: { pilgrim, partner },
  } = world;
  chat(world, pilgrim, TRIP, -2 * HOUR, [
    'Assalamu’alaikum. Di Makkah nanti, apakah kamar Ibu bisa dekat lift?',
    'Wa’alaikumussalam, Bu Siti. Sudah kami mintakan ke hotel. Nomor kamarnya muncul di halaman pesanan.',
    'Terima kasih. Koper diambil dari kamar pukul berapa?',
  ]);

  at(-20, async () => {
    const { id, travellerIds } = await orderOf(pilgrim, TRIP);
    const documentIds = (await pilgrim.listDocuments()).items
      .filter(({ type, travellerId }) => type === 'passport' && travellerIds.includes(travellerId))
      .map((passport) => passport.id);
    await pilgrim.shareDocuments({ id, documentIds });
    at(-19, () => partner.getSharedDocument({ id, documentId: cycle(documentIds, 0) }));
  });

  at(-7 * HOUR, async () => {
    const reporter = cycle(crowd, 4);
    const cheapest = cycle((await reporter.listOfferings({ category: 'package', sort: 'cheapest' })).items, 0);
    const note = 'Harganya jauh di bawah paket lain. Apakah tiket pulangnya benar sudah termasuk?';
    await reporter.sendReport({ kind: 'offering', subjectId: cheapest.id, reason: 'misleading', note });
    const { partnerId } = await orderOf(pilgrim, TRIP);
    const harshest = cycle(
      (await partner.listPartnerReviews({ id: partnerId })).items.toSorted((a, b) => a.stars - b.stars),
      0,
    );
    await partner.sendReport({
      kind: 'review',
      subjectId: harshest.id,
      reason: 'other',
      note: 'Sepertinya ulasan ini untuk keberangkatan lain.',
    });
  });
};

/** The group of her departure, in the middle of a roll call that she has yet to answer. */
export const departureGroup: Story = ({ at, date, stack, crowd, logins: { pilgrim, partner } }) => {
  const leader = cycle(crowd, 0);
  at(-6, async () => {
    const { slotId, travellerIds } = await orderOf(pilgrim, TRIP);
    const { email, phone } = await leader.getMe();
    await partner.inviteLeader({ id: slotId, name: 'Rombongan Al-Ikhlas', target: email ?? phone ?? '' });
    const { id } = cycle((await leader.listLeaderInvitations()).items, 0);
    await leader.acceptLeaderInvitation({ id, phone: '0812-0000-0100' });

    const note = 'Ziarah ke Quba dan Uhud, bus 2. Berwudu dari kamar.';
    at(-1, () => leader.setMeeting({ id, place: 'Lobi hotel', date: date(1), time: '07:30', note }));
    async function callRoll(ended: boolean): Promise<void> {
      const { roll } = cycle(
        (await leader.listGroups()).items.filter((group) => group.id === id),
        0,
      );
      const now = stack.clock.now().toISOString();
      const marks = roll
        .filter((person) => ended || !travellerIds.includes(person.id))
        .map((person) => ({ personId: person.id, present: true, at: now }));
      await leader.saveRollCall({ id, rollCallId: randomUUID(), startedAt: now, ended, marks });
    }
    at(-4 * HOUR, () => callRoll(true));
    at(-5 * MINUTE, () => callRoll(false));
  });
};
