import { form, tap, type Creations } from '../approaches';
import { fillIn, press } from '../controls';

export const departuresCreations: Creations = {
  addOfficePilgrim: [
    'roster_entries',
    async ({ page, given, open }) => {
      const { partner, slot } = await given.offering();
      await open(`/partner/departures/${slot.id}`, partner);
      await press(page, 'Add or import');
      await press(page, /^Type in one pilgrim/);
      await fillIn(page, { Name: 'Wagiman' });
      return tap(page, 'Add to the roster');
    },
  ],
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
