import { book } from './booking';
import { HOUR } from './timeline';
import type { Story } from './world';

/** The pilgrim's next trip, put together from its parts and her own flights, with one night that has no bed. */
export const ownTrip: Story = (world) => {
  const { at, date, offering } = world;
  const by = world.logins.pilgrim;
  book(world, { by, offering: offering('Jarwal Asri'), slot: 1, days: { from: 40, to: 44 }, on: -8 });
  book(world, {
    by,
    offering: offering('Dar Ghamamah'),
    slot: 1,
    days: { from: 45, to: 49 },
    on: -3 * HOUR,
    endsAs: 'paid',
  });
  at(-8, async () => {
    await by.addTripEntry({
      kind: 'flight',
      title: 'Jakarta ke Jeddah',
      startDate: date(40),
      time: '11.40',
      note: 'GA 980',
    });
    await by.addTripEntry({
      kind: 'flight',
      title: 'Madinah ke Jakarta',
      startDate: date(49),
      endDate: date(50),
      time: '19.30',
      note: 'GA 961',
    });
    await by.addTripEntry({
      kind: 'plan',
      title: 'Ziarah Raudhah',
      startDate: date(0),
      time: '21.00',
      note: 'Pintu 37, izin ada di Nusuk',
    });
  });
};
