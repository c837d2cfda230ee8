import { addDays } from '@sesafar/rules';
import { book } from './booking';
import { cycle, type Story } from './world';

const LEAVES_IN_DAYS = 29;

const women = [
  'Kasmirah',
  'Umi Kulsum',
  'Sri Wahyuningsih',
  'Zainab Hamid',
  'Nur Aini',
  'Dewi Lestari',
  'Marfuah',
  'Yayah Rokayah',
  'Ida Farida',
  'Tuti Alawiyah',
  'Wiwik Sundari',
  'Asmawati Daulay',
  'Lailatul Badriyah',
  'Rukmini',
];
const men = [
  'Budi Hartono',
  "Muhammad Ma'ruf",
  'Sutarjo',
  'Abdul Karim',
  'Hendra Gunawan',
  'Mulyadi',
  'Ujang Suherman',
  'Taufik Hidayat',
  'Kardiman',
  'Ridwan Siregar',
  'Joko Susilo',
  'Nasrullah',
  'Samsul Arifin',
  'Darmawan',
];

/** As an office keeps it: the first four are couples in doubles, two have no passport yet, and one's is running out. */
function officeSheet(today: string): File {
  const rows = women
    .flatMap((woman, index) => [
      [woman, 'P'],
      [cycle(men, index), 'L'],
    ])
    .map(([name, sex], index) => {
      const serial = String(index + 1).padStart(4, '0');
      const passport = [
        `X954${serial}`,
        addDays(today, -400 - 31 * index),
        'Bekasi',
        addDays(today, index === 9 ? 120 : 1400 - 31 * index),
      ];
      const born = [cycle(['Bekasi', 'Klaten', 'Garut', 'Medan'], index), addDays(today, -14_000 - 431 * index)];
      const father = index % 9 === 7 ? '' : cycle(['Karto', 'Abdullah', 'Sanusi', 'Harun'], index);
      return [
        name,
        sex,
        ...born,
        `990101010101${serial}`,
        father,
        ...(index > 25 ? ['', '', '', ''] : passport),
        index < 4 ? 'Double' : 'Quad',
      ];
    });
  const header =
    'Nama;L/P;Tempat Lahir;Tgl Lahir;NIK;Nama Ayah;No Paspor;Tgl Terbit;Kota Paspor;Berlaku s/d;Tipe Kamar';
  return new File([[header, ...rows.map((row) => row.join(';'))].join('\n')], 'jemaah-kantor.csv');
}

/** The partner login's departure that is mostly sold in its own office, part way through its visas and rooms. */
export const officeRoster: Story = (world) => {
  const { at, date, crowd } = world;
  const { id: modelId, seller } = world.offering('Umrah Hemat 9 Hari dari Jakarta');

  at(-70, async () => {
    const copy = await seller.duplicateOffering({ id: modelId, title: 'Umrah Silaturahmi Alumni 9 Hari' });
    await seller.updateOffering({ id: copy.id, priceIdr: 30_500_000, requiredDocs: ['passport'], balanceDueDays: 32 });
    await seller.addOfferingSlots({
      id: copy.id,
      startDate: date(LEAVES_IN_DAYS),
      endDate: date(LEAVES_IN_DAYS + 8),
      quota: 45,
    });
    const offering = { ...(await seller.publishOffering({ id: copy.id })), seller };
    const { id } = cycle(offering.slots, 0);
    [0, 2, 3, 4, 8].forEach((household, index) =>
      book(world, {
        by: cycle(crowd, household),
        offering,
        slot: 0,
        on: -60 + 7 * index,
        plan: index === 3 ? 'deposit' : 'full',
      }),
    );

    at(-3, async () => {
      await seller.importRoster({ id, file: officeSheet(date(0)) });
      const { people } = await seller.getRoster({ id });
      const office = people.filter(({ order }) => !order).map((person) => person.id);
      for (const first of [0, 2])
        await seller.markRoster({ id, personIds: office.slice(first, first + 2), family: true });
      const booked = people.filter(({ order }) => order?.balanceIdr === 0).map((person) => person.id);
      await seller.markRoster({ id, personIds: [...booked.slice(0, 6), ...office.slice(0, 7)], visaState: 'issued' });
      await seller.markRoster({ id, personIds: office.slice(10, 16), visaState: 'applied' });
      await seller.proposeRooms({ id });
      await seller.proposeBuses({ id, seats: 25 });
      await seller.addOfficePilgrim({ id, name: 'Rosidah Mansur', gender: 'female', phone: '0812-0000-0177' });
    });
  });
};
