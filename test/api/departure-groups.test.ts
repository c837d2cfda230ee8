import { expect, test } from 'vitest';
import { later, MINUTE_MS } from '@sesafar/rules';
import { appointLeader, rollSheet } from '../support/groups';
import { nextEvent, outcomeOf, tally, testStack } from './test-stack';

const { stack, given, socketOf } = await testStack();
const [partner, admin] = [await given.partner(), await given.admin()];
const minutesAgo = (minutes: number) => later(stack.clock.now(), -minutes * MINUTE_MS);

/** Siti travels. Dewi stays at home, and has booked for her parents. Yusuf booked at the office. */
async function givenDeparture() {
  const { offering, slot, pilgrim, order } = await given.paidOrder({ partner });
  const [daughter, leader] = [
    await given.pilgrim({ name: 'Dewi Lestari' }),
    await given.pilgrim({ name: 'Ahmad Fauzi' }),
  ];
  const [slamet, sumarni] = [
    await daughter.addTraveller({ name: 'Slamet' }),
    await daughter.addTraveller({ name: 'Sumarni' }),
  ];
  const checkout = { travellerIds: [slamet.id, sumarni.id] };
  const { order: parents } = await given.paidOrder({ partner, offering, pilgrim: daughter, checkout });
  await partner.addOfficePilgrim({ id: slot.id, name: 'Yusuf', gender: 'male', passportNo: 'X9988776' });
  const group = await appointLeader(partner, slot, leader);
  const roll = async () => (await leader.listGroups()).items[0]!.roll;
  return { offering, slot, pilgrim, order, daughter, parents, slamet, sumarni, leader, group, roll };
}

test('the roll is the roster: it has those with no account, not the daughter who booked, and follows each change', async () => {
  const { offering, slot, pilgrim, order, daughter, parents, slamet, leader, group, roll } = await givenDeparture();
  const names = async () => (await roll()).map(({ name }) => name);
  expect(await names()).toEqual(['Siti Rahmawati', 'Slamet', 'Sumarni', 'Yusuf']);
  expect((await daughter.listGroups()).items).toEqual([]);
  expect(await pilgrim.setGroupPhone({ id: group.id, phone: '0812-0000-0101' })).toMatchObject({
    memberIds: [leader.id, pilgrim.id],
    roll: [{ id: pilgrim.id }],
    joinCode: '',
  });
  const refused = [
    pilgrim.removeGroupMember({ id: group.id, memberId: pilgrim.id }),
    leader.handOverGroup({ id: group.id, memberId: pilgrim.id }),
  ];
  expect(await tally(refused)).toEqual({ '403 forbidden': 2 });

  await partner.proposeRooms({ id: slot.id });
  const room = expect.any(String);
  expect((await roll()).at(-1)).toEqual({
    id: expect.any(String),
    name: 'Yusuf',
    rooms: [
      { city: 'makkah', room },
      { city: 'madinah', room },
    ],
    bus: null,
    memberId: null,
    presentAt: null,
  });

  await daughter.withdrawTravellers({ id: parents.id, travellerIds: [slamet.id] });
  await pilgrim.cancelOrder({ id: order.id });
  await given.paidOrder({ partner, offering, pilgrim: await given.pilgrim({ name: 'Budi' }) });
  expect(await names()).toEqual(['Budi', 'Sumarni', 'Yusuf']);
  expect((await pilgrim.listGroups()).items).toEqual([]);
});

test('a roll call held with no signal keeps its own times, summons nobody, and reaches the family', async () => {
  const { slot, pilgrim, daughter, parents, slamet, leader, group, roll } = await givenDeparture();
  const { member: son } = await given.member(daughter);
  const early = { ...rollSheet(group, minutesAgo(90), slamet.id), ended: true };
  await leader.saveRollCall(early);
  expect((await son.listOrderGroups()).items).toMatchObject([
    {
      id: parents.id,
      member: false,
      leader: { name: 'Ahmad Fauzi', phone: '+966500000100' },
      presence: [
        { name: 'Slamet', presentAt: early.startedAt },
        { name: 'Sumarni', presentAt: null },
      ],
    },
  ]);
  const summonses = async (reader = pilgrim) =>
    (await reader.listNotifications()).items.filter(({ target }) => target.startsWith('/groups'));
  expect(await summonses()).toEqual([]);

  const banner = nextEvent(await socketOf(pilgrim), 'notice:urgent');
  const live = rollSheet(group, minutesAgo(2));
  await leader.saveRollCall(live);
  expect(await banner).toEqual({ target: `/groups/${group.id}` });
  await pilgrim.answerRollCall({ id: group.id, rollCallId: live.rollCallId });
  await leader.saveRollCall({
    ...live,
    marks: [{ personId: pilgrim.id, present: false, at: minutesAgo(1).toISOString() }],
  });
  expect((await leader.saveRollCall(early)).rollCall).toMatchObject({ id: live.rollCallId });
  expect((await roll()).filter(({ presentAt }) => presentAt)).toMatchObject([{ id: pilgrim.id }]);
  expect([await summonses(), await summonses(daughter)].map(({ length }) => length)).toEqual([1, 0]);
  expect(
    await outcomeOf(pilgrim.answerRollCall({ id: group.id, rollCallId: live.rollCallId, memberId: slamet.id })),
  ).toBe('403 forbidden');

  await leader.endRollCall({ id: group.id });
  expect((await leader.saveRollCall(live)).rollCall).toBeNull();
  expect((await partner.getSlotGroup({ id: slot.id })).group).toMatchObject({ rollCall: { present: 1, total: 4 } });
});

test('a new leader brings their own number, and the old one loses the roll and the code', async () => {
  const { slot, daughter, leader, group } = await givenDeparture();
  const next = await given.pilgrim({ name: 'Ustadz Hanif' });
  const invitation = { id: slot.id, name: group.name, target: next.email };
  await Promise.all([partner.inviteLeader(invitation), partner.inviteLeader(invitation)]);
  expect((await next.listNotifications()).items).toHaveLength(1);
  expect(await outcomeOf(admin.acceptLeaderInvitation({ id: group.id, phone: '0812-0000-0199' }))).toBe(
    '403 forbidden',
  );
  await next.acceptLeaderInvitation({ id: group.id, phone: '0812-0000-0199' });

  expect((await daughter.listOrderGroups()).items).toMatchObject([
    { leader: { name: 'Ustadz Hanif', phone: '+6281200000199' } },
  ]);
  expect((await leader.listGroups()).items).toEqual([]);
  expect(await outcomeOf(leader.joinGroup({ code: group.joinCode }))).toBe('404 unknown_join_code');

  await next.deleteMe();
  expect((await daughter.listOrderGroups()).items).toEqual([]);
  await appointLeader(partner, slot, leader);
  await stack.advanceClock(83 * 24 * 60);
  expect((await leader.listGroups()).items).toEqual([]);
});
