import { book, type Booking } from './booking';
import { fileDocuments } from './documents';
import { addHousehold, sampleEmail, type Members } from './people';
import { HOUR, MINUTE } from './timeline';
import { cycle, type Story } from './world';

/** With the crowd, they fill most of one coach. */
const parties: Members[] = [
  [
    ['Maemunah Hasyim', 'female', '1963-05-09'],
    ['Rohayah Somad', 'female', '1959-02-11', 'Jemaah majelis'],
    ['Saodah Mahmud', 'female', '1961-07-23', 'Jemaah majelis'],
    ['Nurjanah Ali', 'female', '1966-10-30', 'Jemaah majelis'],
    ['Masitoh Rojali', 'female', '1957-12-15', 'Jemaah majelis'],
    ['Fatmawati Idris', 'female', '1970-03-04', 'Jemaah majelis'],
    ['Hamidah Yahya', 'female', '1964-08-19', 'Jemaah majelis'],
    ['Lilis Suryani', 'female', '1972-01-27', 'Jemaah majelis'],
  ],
  [
    ['Slamet Widodo', 'male', '1969-06-21'],
    ['Tri Wahyuni', 'female', '1973-09-02', 'Istri'],
    ['Sumarni Karto', 'female', '1949-05-03', 'Ibu'],
    ['Bagas Prasetyo', 'male', '1998-04-13', 'Anak'],
    ['Dinda Larasati', 'female', '2002-11-26', 'Anak'],
    ['Raka Aditya', 'male', '2009-07-08', 'Anak'],
  ],
  [
    ['Irfan Hakiki', 'male', '1986-02-18'],
    ['Laila Fitriani', 'female', '1989-06-12', 'Istri'],
    ['Zainal Abidin', 'male', '1956-10-07', 'Ayah'],
    ['Khadijah Umar', 'female', '1960-04-25', 'Ibu'],
  ],
];

/** When each household of the crowd booked, so that every month has sales. */
const BOOKED_ON = [-120, -150, -104, -84, -66, -55, -41, -27, -52, -4];
const LEAVES_IN_DAYS = 11;

/** The partner login's group departure, and a draft that waits for its dates. */
export const partnerConsole: Story = (world) => {
  const { at, date, stack, crowd } = world;
  const { id: modelId, seller } = world.offering('Umrah Hemat 9 Hari dari Jakarta');

  at(-160, async () => {
    const { id, photos } = await seller.duplicateOffering({
      id: modelId,
      title: 'Umrah Bersama Majelis Taklim 9 Hari',
    });
    await seller.updateOffering({ id, photos: photos.toReversed(), priceIdr: 29_500_000, requiredDocs: ['passport'] });
    await seller.addOfferingSlots({
      id,
      startDate: date(LEAVES_IN_DAYS),
      endDate: date(LEAVES_IN_DAYS + 8),
      quota: 45,
    });
    const offering = { ...(await seller.publishOffering({ id })), seller };
    const join = (booking: Omit<Booking, 'offering' | 'slot'>): void => book(world, { ...booking, offering, slot: 0 });

    const households = await Promise.all(
      parties.map((members) => addHousehold(stack, sampleEmail(members[0][0]), members)),
    );
    households.forEach((owner, index) =>
      fileDocuments(world, { owner, types: ['passport'], on: cycle([-80, -40, -20 * HOUR], index) }),
    );

    BOOKED_ON.forEach((on, index) => join({ by: cycle(crowd, index), on }));
    join({ by: cycle(crowd, 7), on: -48, endsAs: 'refunded' });
    join({ by: cycle(households, 0), on: -74, notes: 'Mohon kamar kami berdekatan.' });
    join({ by: cycle(households, 1), on: -3, notes: 'Ibu saya perlu kursi roda di bandara.' });
    join({ by: cycle(households, 2), on: -17 * HOUR, endsAs: 'paid' });
    at(-90 * MINUTE, () =>
      seller.sendAnnouncement({
        id: cycle(offering.slots, 0).id,
        text: 'Manasik terakhir diadakan Ahad ini pukul 08.00 di aula kantor kami. Mohon bawa paspor asli dan buku vaksin.',
      }),
    );
  });

  at(-2, () =>
    seller.duplicateOffering({
      id: world.offering('Umrah Reguler 12 Hari, Madinah').id,
      title: 'Umrah Liburan Sekolah 12 Hari',
    }),
  );
};
