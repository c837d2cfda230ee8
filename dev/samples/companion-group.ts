import { MINUTE } from './timeline';
import { cycle, type Story } from './world';

/** The pilgrim's group, in the middle of a roll call that she has yet to answer. */
export const companionGroup: Story = ({ at, date, crowd, logins }) => {
  const leader = cycle(crowd, 0);
  const members = crowd.slice(1, 6);
  at(-6, async () => {
    const { id, joinCode: code } = await leader.createGroup({ name: 'Rombongan Al-Ikhlas', phone: '0812-0000-0100' });
    for (const [index, member] of [logins.pilgrim, ...members].entries())
      await member.joinGroup({ code, phone: `0812-0000-010${index + 1}` });
    at(-1, () =>
      leader.setMeeting({
        id,
        place: 'Lobi hotel',
        date: date(1),
        time: '07:30',
        note: 'Ziarah ke Quba dan Uhud, bus 2. Berwudu dari kamar.',
      }),
    );
    at(-5 * MINUTE, async () => {
      const rollCallId = (await leader.startRollCall({ id })).rollCall?.id ?? '';
      for (const member of members.slice(0, 3)) await member.answerRollCall({ id, rollCallId });
    });
  });
};
