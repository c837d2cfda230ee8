import type { Caller } from '../cast';
import { idOf, row, users } from '../row';
import type { Scene } from '../scene';

const leader: Caller[] = ['owner'];
const inGroup: Caller[] = ['owner', 'bookingMember'];
const newGroup = (s: Scene) => idOf(s.fresh.group());

async function rollCall(s: Scene) {
  const group = await s.owner.startRollCall(await newGroup(s));
  return { id: group.id, rollCallId: group.rollCall!.id };
}

export const groupRows = [
  row('listGroups', users),
  row('setGroupPhone', inGroup, async (s) => ({ ...(await newGroup(s)), phone: '0812-3456-7890' })),
  row('setGroupWards', ['owner'], async (s) => ({ ...(await newGroup(s)), travellerIds: [s.mother.id] })),
  row('handOverGroup', leader, async (s) => ({ ...(await newGroup(s)), memberId: s.bookingMember.id })),
  row('removeGroupMember', inGroup, async (s) => ({ ...(await newGroup(s)), memberId: s.bookingMember.id })),
  row('removeGroupMember', leader, async (s) => ({ ...(await newGroup(s)), memberId: s.owner.id }), {
    of: 'the leader',
  }),
  row('setMeeting', leader, async (s) => ({
    ...(await newGroup(s)),
    place: 'Pintu 79',
    date: s.given.inDays(1),
    time: '16:30',
  })),
  row('clearMeeting', leader, newGroup),
  row('startRollCall', leader, newGroup),
  row('answerRollCall', inGroup, rollCall),
  row('answerRollCall', leader, async (s) => ({ ...(await rollCall(s)), memberId: s.owner.id }), {
    of: 'for the leader',
  }),
  row('endRollCall', leader, (s) => idOf(rollCall(s))),
  row('joinGroup', users, async (s) => ({ code: (await s.fresh.group()).joinCode })),
  row('createGroup', users, () => ({ name: 'Bus 3' })),
  row('listLostCards', users),
  row('printLostCard', users, () => ({ name: 'Yusuf' })),
];
