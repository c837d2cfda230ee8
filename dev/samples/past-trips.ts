import type { Category } from '@sesafar/rules';
import { book, PAST_SLOT } from './booking';
import { cycle, type Story } from './world';

const reviews: Record<Category, [stars: number, text: string][]> = {
  package: [
    [5, 'Pembimbingnya sabar sekali. Orang tua yang baru pertama kali umrah tidak pernah ditinggal rombongan.'],
    [5, 'Hotel dan pesawat persis seperti yang tertulis. Tidak ada biaya tambahan di jalan.'],
    [4, 'Ibadah lancar dan makanannya cocok. Hanya pembagian kamar di Makkah agak lama.'],
    [5, 'Manasiknya jelas, jadi sampai di sana sudah tahu harus apa. Insyaallah berangkat lagi bersama keluarga.'],
    [5, 'Koper sudah menunggu di depan kamar. Petugasnya sigap dan mudah dihubungi.'],
    [4, 'Jadwal ziarah cukup padat, tetapi kami boleh tinggal di masjid kalau lelah.'],
    [5, 'Alhamdulillah berangkat tepat tanggal. Keluarga di rumah tenang karena bisa ikut memantau.'],
  ],
  visa: [
    [5, 'Visa terbit sehari lebih cepat dari janji.'],
    [4, 'Sempat diminta mengulang pasfoto, setelah itu lancar.'],
    [5, 'Ejaan nama dicek dulu sebelum diajukan. Teliti.'],
  ],
  hotel: [
    [5, 'Kamar bersih, dan resepsionisnya bisa berbahasa Indonesia.'],
    [4, 'Lokasinya sesuai peta. Lift ramai seusai salat, jadi turunlah lebih awal.'],
    [5, 'Kami tiba tengah malam dan kamar sudah siap.'],
    [3, 'Kasurnya nyaman, tetapi kamar kami dekat jalan dan agak bising.'],
    [5, 'Tenang dan nyaman untuk orang tua. Akan menginap di sini lagi.'],
  ],
  transport: [
    [5, 'Tepat waktu, bersih dan dingin.'],
    [4, 'Titik jemputnya agak sulit dicari, untung petugas cepat menelepon.'],
    [5, 'Perjalanan nyaman, dan koper kami dibantu sampai turun.'],
  ],
  guide: [
    [5, 'Penjelasannya runtut dan tidak terburu-buru. Banyak yang baru kami pahami.'],
    [5, 'Datang lebih awal dan hafal jalan yang tidak berdesakan.'],
    [4, 'Ilmunya luas. Sayang waktunya terasa kurang.'],
  ],
  extra: [
    [5, 'Sesuai keterangan dan sampai tepat waktu.'],
    [4, 'Bagus untuk harganya. Penjual cepat membalas.'],
    [5, 'Praktis, satu urusan lagi yang tidak perlu dipikirkan.'],
  ],
};

/** How many households took each offering in turn. Those with none show as new. */
const TAKERS = [4, 3, 1, 1, 0, 3, 1, 2, 0, 0, 2, 1, 0, 1, 0, 1, 1, 0, 0, 0];

export const pastTrips: Story = (world) => {
  const trips = world.offerings.flatMap((offering, index) =>
    Array.from({ length: cycle(TAKERS, index) }, () => offering),
  );
  trips.forEach((offering, turn) => {
    const by = cycle(world.crowd, turn);
    const [stars, text] = cycle(reviews[offering.category], turn);
    book(world, {
      by,
      offering,
      slot: PAST_SLOT,
      // Each household places one order a day, and so stays within its limit of unpaid holds.
      on: -130 + Math.floor(turn / world.crowd.length),
      afterwards: (id) => by.reviewOrder({ id, stars, text }),
    });
  });
};
