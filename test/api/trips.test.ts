import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';
import type { Trip } from '@sesafar/contract';
import { isOpenCheck } from '@sesafar/rules';
import type { Person } from '../support/given';
import { appointLeader } from '../support/groups';
import { bookHotel, preparedPilgrim, threeHotels } from '../support/trips';
import { nextEvent, outcomeOf, testStack } from './test-stack';

const { given, guest, db, socketOf } = await testStack();
const { inDays } = given;
const admin = await given.admin();

const tripsOf = async (viewer: Person) => (await viewer.listTrips()).items;
const openSteps = (trip?: Trip) =>
  trip?.checklists.flatMap(({ checks }) => checks.filter(isOpenCheck).map(({ step, finding }) => `${step} ${finding}`));

describe('readiness', () => {
  test('gives a follower the same verdict, without the details', async () => {
    const pilgrim = await given.pilgrim();
    await given.document(pilgrim, 'passport', { expiryDate: inDays(62) });
    await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 60, 64]);
    const { member, link } = await given.member(pilgrim);
    const [[hers], [his]] = [await tripsOf(pilgrim), await tripsOf(member)];

    expect(openSteps(hers)).toEqual([
      'passport expires_too_soon',
      'vaccination missing',
      'visa missing',
      'details incomplete',
    ]);
    expect(openSteps(his)).toEqual(['documents others_not_ready']);
    for (const trip of [hers, his]) expect(trip).toMatchObject({ done: 3, total: 7, checklists: [{ left: 4 }] });
    expect(JSON.stringify(his)).not.toContain(inDays(62));
    await pilgrim.revokeFamilyLink({ id: link.id });
    expect(await tripsOf(member)).toEqual([]);
  });

  test('covers a later trip too, and leaves out an unpaid souvenir and whoever has withdrawn', async () => {
    const pilgrim = await preparedPilgrim(given);
    const father = await pilgrim.addTraveller({ name: 'Slamet Riyadi' });
    await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 10, 14]);
    await given.order({ pilgrim, category: 'extra', startsInDays: 5 });
    const { order } = await given.paidOrder({
      pilgrim,
      facts: threeHotels,
      checkout: { travellerIds: [pilgrim.id, father.id] },
    });
    await pilgrim.withdrawTravellers({ id: order.id, travellerIds: [pilgrim.id] });

    const [soon, later] = await tripsOf(pilgrim);
    expect(soon).toMatchObject({ done: 7, total: 7, orders: [{ title: 'Dar Ajyad' }] });
    expect(later?.checklists).toMatchObject([{ traveller: { name: 'Slamet Riyadi' } }]);
    expect(openSteps(later)).toContain('passport missing');
    const [own] = (await pilgrim.listLostCards()).items;
    expect(own?.stays).toMatchObject([{ name: 'Dar Ajyad', endDate: inDays(14) }]);
  });

  test('names a balance and a later document with their days, and what the ministry lacks', async () => {
    const pilgrim = await preparedPilgrim(given);
    const { order } = await given.confirmedOrder({
      pilgrim,
      depositIdr: 200_000,
      laterDocs: ['photo'],
      checkout: { plan: 'deposit' },
    });
    const [trip] = await tripsOf(pilgrim);
    expect(trip?.orders).toMatchObject([{ balanceIdr: 800_000 }]);
    expect(trip?.checklists[0]?.checks.filter(isOpenCheck)).toEqual([
      { step: 'photo', finding: 'missing', dueDate: order.docsDueDate },
      { step: 'details', finding: 'unregistered', orderId: order.id },
      { step: 'payment', finding: 'balance', orderId: order.id, dueDate: order.balanceDueDate },
    ]);
  });

  test('counts a visa once its partner has delivered it', async () => {
    const pilgrim = await preparedPilgrim(given, { visa: null });
    await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 60, 64]);
    const { id } = (await given.confirmedOrder({ pilgrim, category: 'visa', startsInDays: 58 })).order;
    expect((await tripsOf(pilgrim))[0]).toMatchObject({
      done: 5,
      warnings: [{ kind: 'late_visa', endDate: inDays(66) }],
    });
    await admin.startOrder({ id });
    await admin.completeOrder({ id });
    const [trip] = await tripsOf(pilgrim);
    expect(trip).toMatchObject({ done: 7, total: 7, warnings: [] });
    expect(trip?.checklists[0]?.checks).toContainEqual({ step: 'visa', finding: 'delivered', orderId: id });
  });
});

test('a hotel booked elsewhere fills a night with no bed, and a calendar is told of whatever is called off', async () => {
  const pilgrim = await preparedPilgrim(given);
  await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 30, 34]);
  const { order } = await bookHotel(given, pilgrim, ['Qasr Raudhah', 'madinah', 35, 39]);
  const night = { startDate: inDays(34), endDate: inDays(35) };
  expect(await tripsOf(pilgrim)).toMatchObject([
    { done: 7, total: 8, warnings: [{ kind: 'no_bed', ...night, from: 'makkah', to: 'madinah' }] },
  ]);

  const entry = { kind: 'hotel', title: ' Taif  Inn ', ...night } as const;
  expect(await outcomeOf(pilgrim.addTripEntry({ ...entry, endDate: night.startDate }))).toBe('400 invalid_request');
  const { id } = await pilgrim.addTripEntry(entry);
  expect(await tripsOf(pilgrim)).toMatchObject([{ done: 7, total: 7, warnings: [], entries: [{ title: 'Taif Inn' }] }]);
  await pilgrim.updateTripEntry({ ...entry, id, endDate: inDays(37) });
  expect((await tripsOf(pilgrim))[0]?.warnings).toEqual([
    { kind: 'two_beds', startDate: inDays(35), endDate: inDays(37), sourceIds: [id, order.id] },
  ]);

  await pilgrim.removeTripEntry({ id });
  await admin.cancelOrder({ id: order.id, note: 'Asked to' });
  const events = (await (await pilgrim.getCalendarFile()).text()).split('BEGIN:VEVENT').slice(1);
  const line = (event: string, name: string) => new RegExp(`^${name}:(.*)$`, 'm').exec(event)?.[1];
  expect(events.map((event) => `${line(event, 'STATUS')} ${line(event, 'SUMMARY')}`).sort()).toEqual([
    'CANCELLED Cancelled',
    'CANCELLED Cancelled: Qasr Raudhah',
    'CONFIRMED Dar Ajyad',
  ]);
  expect(
    line(
      events.find((event) => event.includes(id))!,
      'SEQUENCE',
    ),
  ).toBe('2');
});

test('the lost card lists each hotel with its dates, and names the leader of the newest group', async () => {
  const pilgrim = await given.pilgrim();
  await given.confirmedOrder({ pilgrim, facts: threeHotels });
  await bookHotel(given, pilgrim, ['Menara Multazam', 'makkah', 89, 92]);
  for (const [name, phone] of [
    ['Old Leader', '0500000100'],
    ['New Leader', '0500000200'],
  ]) {
    const { joinCode } = await (await given.pilgrim({ name })).createGroup({ name: 'Rombongan', phone });
    await pilgrim.joinGroup({ code: joinCode });
  }
  const card = (await pilgrim.listLostCards()).items[0]!;
  expect(card).toMatchObject({ leaderName: 'New Leader', leaderPhone: '+966500000200', makkahHotel: 'Wisma Aziziyah' });
  expect(card.stays?.map(({ name, startDate }) => [name, startDate])).toEqual([
    ['Qasr Raudhah', inDays(60)],
    ['Wisma Aziziyah', inDays(61)],
    ['Dar Ajyad', inDays(62)],
    ['Menara Multazam', inDays(89)],
  ]);

  const stays = card.stays?.map((stay) => ({ ...stay, startDate: '2027-02-09', endDate: '2027-02-13' }));
  const pdf = await pilgrim.printLostCard({ ...card, stays });
  const { text, totalPages } = await extractText(new Uint8Array(await pdf.arrayBuffer()), { mergePages: true });
  expect(totalPages).toBe(1);
  for (const part of ['Wisma Aziziyah', 'Dar Ajyad', 'Ajyad Street 12', '13 February 2027'])
    expect(text).toContain(part);
});

test('a departure’s visa, room, leader and new dates reach the trip, the lost card and the calendar', async () => {
  const pilgrim = await preparedPilgrim(given, { visa: null });
  const { partner, slot, order } = await given.confirmedOrder({ pilgrim, facts: threeHotels });
  const { id } = slot;
  const personId = (await partner.getRoster({ id })).people[0]!.id;
  await partner.markRoster({ id, personIds: [personId], visaState: 'refused' });
  expect(openSteps((await tripsOf(pilgrim))[0])).toContain('visa visa_refused');
  await partner.markRoster({ id, personIds: [personId], visaState: 'issued' });
  expect(openSteps((await tripsOf(pilgrim))[0])).toEqual([]);

  await partner.assignRooms({ id, hotel: 'makkah-2', places: [{ personId, number: '1204' }] });
  await appointLeader(partner, slot, await given.pilgrim({ name: 'Ahmad Fauzi' }));
  await pilgrim.createGroup({ name: 'Keluarga' });
  await partner.moveDeparture({ id, startDate: inDays(62), endDate: inDays(70), note: 'The flight moved' });
  const [card] = (await pilgrim.listLostCards()).items;
  expect(card).toMatchObject({ leaderName: 'Ahmad Fauzi', leaderPhone: '+966500000100' });
  expect(card?.stays?.[2]).toMatchObject({ name: 'Dar Ajyad', room: '1204', startDate: inDays(64) });

  const events = (await (await pilgrim.getCalendarFile()).text()).split('BEGIN:VEVENT');
  expect(events.filter((event) => event.includes('STATUS:CANCELLED'))).toEqual(
    [60, 61].map((days) => expect.stringContaining(`UID:${order.code}-${inDays(days)}`)),
  );
});

describe('notices', () => {
  test('an urgent one is announced on the socket, and goes when its traveller is removed', async () => {
    const pilgrim = await given.pilgrim();
    const { id: travellerId } = await pilgrim.addTraveller({ name: 'Sumarni' });
    const { id } = await given.document(pilgrim, 'photo', { travellerId });
    const announced = nextEvent(await socketOf(pilgrim), 'notice:urgent');
    await admin.rejectDocument({ id, rejectReason: 'Blurred' });
    expect(await announced).toEqual({ target: `/documents?traveller=${travellerId}` });
    await pilgrim.removeTraveller({ id: travellerId });
    expect((await pilgrim.listNotifications()).items).toEqual([]);
  });

  test('all 141 unread ones are counted, and counting stops at a thousand', async () => {
    const pilgrim = await given.pilgrim();
    const fill = `insert into notifications (user_id, title, body, target, created_at) select $1, 'a', 'b', '/', now() from generate_series(1, $2)`;
    await db.$client.query(fill, [pilgrim.id, 141]);
    expect(await pilgrim.countUnreadNotifications()).toEqual({ unread: 141 });
    await db.$client.query(fill, [pilgrim.id, 900]);
    expect(await pilgrim.countUnreadNotifications()).toEqual({ unread: 1000 });
  });
});

test('inviting someone who already follows adds no second link', async () => {
  const pilgrim = await given.pilgrim();
  const { member, link } = await given.member(pilgrim);
  await pilgrim.inviteFamily({ target: member.email, canBook: true });
  expect((await pilgrim.listFamilyLinks()).items).toMatchObject([{ id: link.id, state: 'accepted', canBook: true }]);
});

test.each([/vaccine/, /visa/, /change my phone number/])('the FAQ has a question about %s', async (subject) => {
  expect((await guest.listFaq()).items.map(({ question }) => question.en)).toContainEqual(
    expect.stringMatching(subject),
  );
});
