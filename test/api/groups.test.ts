import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, given } = await testStack();

async function givenGroup() {
  const [leader, member] = [await given.pilgrim({ name: 'Ahmad Fauzi' }), await given.pilgrim()];
  const { id, joinCode: code } = await leader.createGroup({ name: 'Al-Ikhlas', phone: '050 000 0100' });
  await member.joinGroup({ code, phone: '0812-0000-0101' });
  return { leader, member, id, code };
}

const meeting = { place: 'Pintu 79', date: given.inDays(1), time: '16.30' };

test('joining twice, with the code in any spelling, makes one member', async () => {
  const { leader, member, code } = await givenGroup();
  expect(await member.joinGroup({ code: ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase() })).toMatchObject({
    ownerId: leader.id,
    memberIds: [leader.id, member.id],
    members: [{ phone: '+966500000100' }, { phone: '+6281200000101' }],
  });
});

test('someone outside a group sees nothing of it, and only its leader leads', async () => {
  const { leader, member, id } = await givenGroup();
  const rollCallId = (await leader.startRollCall({ id })).rollCall!.id;
  const outsiders = [await given.pilgrim(), await given.admin()];
  for (const caller of [member, ...outsiders]) {
    const leading = [
      caller.setMeeting({ id, ...meeting }),
      caller.clearMeeting({ id }),
      caller.startRollCall({ id }),
      caller.endRollCall({ id }),
      caller.answerRollCall({ id, rollCallId, memberId: leader.id }),
      caller.handOverGroup({ id, memberId: caller.id }),
      caller.removeGroupMember({ id, memberId: leader.id }),
    ];
    expect(await tally(leading)).toEqual({ '403 forbidden': leading.length });
  }
  for (const outsider of outsiders) {
    expect((await outsider.listGroups()).items).toEqual([]);
    expect(await tally([outsider.answerRollCall({ id, rollCallId }), outsider.setGroupPhone({ id })])).toEqual({
      '403 forbidden': 2,
    });
  }
});

test("a group gives no sight of a member's orders, documents or e-mail", async () => {
  const { leader, member } = await givenGroup();
  const { fileKey } = await given.document(member);
  const { order } = await given.order({ pilgrim: member });
  expect(await tally([leader.getOrder({ id: order.id }), leader.getFile({ key: fileKey })])).toEqual({
    '403 forbidden': 2,
  });
  expect((await leader.listOrders({ tab: 'active' })).items).toEqual([]);
  expect((await leader.listDocuments()).items).toEqual([]);
  expect(JSON.stringify(await leader.listGroups())).not.toContain(member.email);
});

test('after ten wrong codes, even the right one must wait', async () => {
  const { code } = await givenGroup();
  const guesser = await given.pilgrim();
  expect(await tally(times(12, () => guesser.joinGroup({ code: '2222-2222' })))).toEqual({
    '404 unknown_join_code': 10,
    '429 rate_limited': 2,
  });
  expect(await outcomeOf(guesser.joinGroup({ code }))).toBe('429 rate_limited');
});

test('a removed member cannot come back with the code that they knew', async () => {
  const { leader, member, id, code } = await givenGroup();
  await leader.removeGroupMember({ id, memberId: member.id });
  expect((await member.listGroups()).items).toEqual([]);
  expect(await outcomeOf(member.joinGroup({ code }))).toBe('404 unknown_join_code');
});

test('the meeting point reaches each member by notification and mail, at the time as typed', async () => {
  const { leader, member, id } = await givenGroup();
  await leader.setMeeting({ id, ...meeting, note: 'Berwudu dari kamar.' });
  expect((await member.listGroups()).items).toMatchObject([{ meeting: { place: 'Pintu 79', time: '16:30' } }]);
  expect((await member.listNotifications()).items).toMatchObject([{ target: `/groups/${id}` }]);
  await expect
    .poll(() => stack.inbox.list(member.email)[0]?.text, { timeout: 10_000 })
    .toMatch(/Pintu 79.*Berwudu dari kamar/);
});

test('a roll call survives a repeated start, and an answer to an earlier one does not count', async () => {
  const { leader, member, id } = await givenGroup();
  const rollCallId = (await leader.startRollCall({ id })).rollCall!.id;
  await member.answerRollCall({ id, rollCallId });
  expect((await leader.startRollCall({ id })).members.every(({ presentAt }) => presentAt)).toBe(true);

  await leader.endRollCall({ id });
  expect((await leader.startRollCall({ id })).members[1]).toMatchObject({ presentAt: null });
  expect(await outcomeOf(member.answerRollCall({ id, rollCallId }))).toBe('409 roll_call_ended');
});

test('a member lists those in her care, answers for them, and takes them along when she leaves', async () => {
  const { leader, member, id } = await givenGroup();
  const { id: memberId } = await member.addTraveller({ name: 'Aminah' });
  expect(await outcomeOf(leader.setGroupWards({ id, travellerIds: [memberId] }))).toBe('403 forbidden');
  await member.setGroupWards({ id, travellerIds: [memberId] });
  const rollCallId = (await leader.startRollCall({ id })).rollCall!.id;
  expect((await member.answerRollCall({ id, rollCallId, memberId })).roll).toMatchObject([
    { id: leader.id },
    { id: member.id, presentAt: null },
    { name: 'Aminah', memberId: member.id, presentAt: expect.any(String) },
  ]);
  await member.removeGroupMember({ id, memberId: member.id });
  expect((await leader.listGroups()).items[0]!.roll).toMatchObject([{ id: leader.id }]);
});

test('a hand-over to someone who leaves at that moment still ends with a member leading', async () => {
  const { leader, member, id, code } = await givenGroup();
  for (let round = 0; round < 5; round++) {
    await member.joinGroup({ code });
    await tally([
      leader.handOverGroup({ id, memberId: member.id }),
      member.removeGroupMember({ id, memberId: member.id }),
    ]);
    expect((await leader.listGroups()).items).toMatchObject([{ ownerId: leader.id, memberIds: [leader.id] }]);
  }
});

test("a deleted leader's group goes to the next member, and ends when the last one leaves", async () => {
  const { leader, member, id, code } = await givenGroup();
  await leader.deleteMe();
  expect((await member.listGroups()).items).toMatchObject([{ ownerId: member.id, memberIds: [member.id] }]);
  await member.removeGroupMember({ id, memberId: member.id });
  expect(await outcomeOf(member.joinGroup({ code }))).toBe('404 unknown_join_code');
});

test("each traveller's card is filled in from their own booking and the group, and prints on one page", async () => {
  const { member } = await givenGroup();
  await member.addTraveller({ name: 'Aminah' });
  await given.confirmedOrder({ pilgrim: member, facts: { stays: [{ city: 'makkah', hotelName: 'Dar Ajyad' }] } });
  const [own, mother] = (await member.listLostCards()).items;
  const led = { leaderName: 'Ahmad Fauzi', leaderPhone: '+966500000100' };
  expect(own).toMatchObject({ ...led, makkahHotel: 'Dar Ajyad', organiser: 'Cahaya Zaitun', familyPhone: '' });
  expect(mother).toMatchObject({ ...led, name: 'Aminah', makkahHotel: '', familyPhone: '+6281200000101' });

  const pdf = await member.printLostCard({ ...own!, conditions: ['diabetes'] });
  const { text, totalPages } = await extractText(new Uint8Array(await pdf.arrayBuffer()), { mergePages: true });
  expect(totalPages).toBe(1);
  for (const part of ['Siti Rahmawati', '+966 50 000 0100', 'Dar Ajyad', 'Diabetes']) expect(text).toContain(part);
});
