import type { ItineraryDay, Stay } from '@sesafar/contract';
import type { City } from '@sesafar/rules';

const day = (title: string, description: string): ItineraryDay => ({ title, description });

const programmes: Record<
  City,
  { arrival: ItineraryDay; transfer: ItineraryDay; days: ItineraryDay[]; free: ItineraryDay }
> = {
  madinah: {
    arrival: day(
      'Terbang ke Madinah',
      'Berkumpul di bandara empat jam sebelum berangkat. Setiba di Madinah, masuk hotel dan beristirahat.',
    ),
    transfer: day('Menuju Madinah', 'Tawaf wada seusai Subuh, lalu berangkat ke Madinah dan masuk hotel.'),
    days: [
      day(
        'Raudhah dan makam Rasulullah',
        'Masuk Raudhah sesuai jadwal izin, lalu berziarah ke makam Rasulullah dan Baqi.',
      ),
      day('Ziarah kota Madinah', 'Masjid Quba, Jabal Uhud, Masjid Qiblatain dan kebun kurma.'),
      day('Kajian dan pemantapan manasik', 'Kajian sirah seusai Asar, dilanjutkan tanya jawab bersama pembimbing.'),
    ],
    free: day('Ibadah di Masjid Nabawi', 'Salat berjemaah lima waktu dan tadarus. Pembimbing siap di lobi hotel.'),
  },
  makkah: {
    arrival: day(
      'Terbang ke Jeddah, lalu umrah',
      'Berihram dan berniat di pesawat saat melintasi mikat. Setelah masuk hotel: tawaf, sai dan tahalul.',
    ),
    transfer: day(
      'Mikat di Bir Ali, lalu umrah',
      'Berihram dari hotel, berniat di Bir Ali, lalu menuju Makkah untuk tawaf, sai dan tahalul.',
    ),
    days: [
      day(
        'Istirahat dan ibadah mandiri',
        'Memulihkan tenaga seusai umrah. Tawaf sunah bersama pembimbing pada malam hari.',
      ),
      day(
        'Ziarah kota Makkah',
        "Jabal Tsur, Arafah, Muzdalifah dan Mina. Mikat di Ji'ranah bagi yang ingin umrah kedua.",
      ),
      day('Jabal Nur dan Museum Wahyu', 'Melihat Gua Hira dari kaki bukit dan menyimak kisah turunnya wahyu pertama.'),
    ],
    free: day('Ibadah di Masjidil Haram', 'Memperbanyak tawaf sunah, salat berjemaah dan tadarus.'),
  },
  jeddah: {
    arrival: day('Terbang ke Jeddah', 'Setiba di Jeddah, masuk hotel dan beristirahat.'),
    transfer: day('Kota tua Jeddah', 'Tawaf wada, lalu menyusuri Al-Balad dan Corniche hingga matahari terbenam.'),
    days: [],
    free: day('Acara bebas di Jeddah', 'Waktu untuk berbelanja oleh-oleh.'),
  },
};

const wayHome = [
  day('Terbang pulang', 'Keluar hotel dan menuju bandara. Air zamzam dibagikan sesuai aturan maskapai.'),
  day('Tiba di tanah air', 'Petugas membantu pengambilan bagasi. Semoga menjadi umrah yang mabrur.'),
];

/** One day for each night of the stays, and two for the way home. */
export function itineraryOf(stays: Stay[], sideTrip: ItineraryDay[] = []): ItineraryDay[] {
  const inCities = stays.flatMap(({ city, nights = 1 }, place) => {
    const { arrival, transfer, days, free } = programmes[city];
    return [place === 0 ? arrival : transfer, ...Array.from({ length: nights - 1 }, (_, index) => days[index] ?? free)];
  });
  return [...inCities, ...sideTrip, ...wayHome];
}
