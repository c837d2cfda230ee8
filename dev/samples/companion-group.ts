import type { Story } from './world';

/** A group of the pilgrim's own, with her mother on its roll. */
export const companionGroup: Story = ({ at, crowd, logins: { pilgrim } }) => {
  at(-7, async () => {
    const { id, joinCode: code } = await pilgrim.createGroup({ name: 'Pengajian An-Nur', phone: '0812-0000-0101' });
    await pilgrim.setGroupWards({ id, travellerIds: pilgrim.travellerIds.filter((each) => each !== pilgrim.id) });
    for (const [index, member] of crowd.slice(1, 5).entries())
      await member.joinGroup({ code, phone: `0812-0000-010${index + 2}` });
  });
};
