import { book } from './booking';
import { HOUR } from './timeline';
import { cycle, type Story } from './world';

/** `left` is how many places stay free once that many households have booked. */
const busy = [
  { title: 'Umrah Hemat 9 Hari dari Jakarta', slot: 1, households: 7, left: 3 },
  { title: 'Umrah Reguler 12 Hari, Madinah', slot: 1, households: 4, left: 6 },
  { title: 'Umrah Bintang Lima 9 Hari', slot: 1, households: 3, left: 0 },
  { title: 'Umrah Eksekutif 8 Hari', slot: 1, households: 2, left: 4 },
  { title: 'Menara Multazam', slot: 1, households: 2, left: 2 },
];

export const busySlots: Story = (world) => {
  const { at, crowd } = world;
  busy.forEach(({ title, slot, households, left }, row) => {
    const offering = world.offering(title);
    const { seller } = offering;
    for (let place = 0; place < households; place++)
      book(world, { by: cycle(crowd, 7 * row + place), offering, slot, on: -30 + 2 * place + row * HOUR });

    at(-10, async () => {
      const { id } = cycle(offering.slots, slot);
      const { slots } = await seller.getOffering({ id: offering.id });
      await seller.updateSlot({ id, quota: (slots.find((each) => each.id === id)?.booked ?? 0) + left });
    });
  });

  // The partner login has these to answer.
  book(world, {
    by: cycle(crowd, 7),
    offering: world.offering('Umrah Ramah Lansia'),
    slot: 2,
    on: -9 * HOUR,
    room: 'double',
    notes: 'Istri saya menjalani diet rendah garam.',
    endsAs: 'paid',
  });
  book(world, {
    by: cycle(crowd, 3),
    offering: world.offering('Umrah Keluarga 10 Hari'),
    slot: 3,
    on: -HOUR,
    endsAs: 'paid',
  });
};
