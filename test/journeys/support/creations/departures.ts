import { form, type Creations } from '../approaches';

export const departuresCreations: Creations = {
  sendAnnouncement: [
    'announcements',
    form(
      async (given) => {
        const { partner, slot } = await given.confirmedOrder();
        return [`/partner/quota?id=${slot.id}`, partner];
      },
      'Announce',
      { Announcement: 'We meet at Terminal 3' },
      'Send announcement',
    ),
  ],
};
