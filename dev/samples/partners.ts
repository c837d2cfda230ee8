import type { Input } from '@sesafar/contract';
import { openAccount, type Account } from '../accounts';
import type { Stack } from '../stack';
import { sampleEmail } from './people';
import type { People, Story } from './world';

/** Every company and licence number here is invented. */
export const companies = {
  lentera: {
    category: 'package',
    companyName: 'Lentera Safar Wisata',
    licenseNo: 'PPIU U.9214/2019',
    about:
      'Penyelenggara umrah dari Jakarta Selatan. Setiap rombongan didampingi pembimbing ibadah dan petugas kami sejak manasik hingga tiba kembali di tanah air.',
  },
  serambi: {
    category: 'package',
    companyName: 'Serambi Hijaz Tour',
    licenseNo: 'PPIU U.9377/2020',
    about: 'Melayani jemaah dari Sumatra dan Sulawesi dengan keberangkatan dari kota asal, tanpa menginap di Jakarta.',
  },
  kafilah: {
    category: 'package',
    companyName: 'Kafilah Brantas Mandiri',
    licenseNo: 'PPIU U.9052/2018',
    about: 'Berawal dari majelis taklim di Sidoarjo. Kami menjaga harga tetap terjangkau dan bimbingan tetap rapat.',
  },
  zamrud: {
    category: 'package',
    companyName: 'Zamrud Haramain Prima',
    licenseNo: 'PPIU U.9461/2021',
    about: 'Umrah dalam rombongan kecil, dengan hotel di pelataran masjid dan kereta cepat antarkota.',
  },
  gerbang: {
    category: 'visa',
    companyName: 'Gerbang Visa Amanah',
    licenseNo: 'PPIU U.9188/2019',
    about: 'Mengurus visa Arab Saudi untuk jemaah mandiri dan keluarga. Berkas diperiksa pada hari kerja yang sama.',
  },
  ajyad: {
    category: 'hotel',
    companyName: 'Wisma Ajyad Nusantara',
    licenseNo: 'CR 4031-990417',
    about: 'Mengelola kamar di sekitar Masjidil Haram, dengan resepsionis berbahasa Indonesia sepanjang hari.',
  },
  taibah: {
    category: 'hotel',
    companyName: 'Griya Taibah Hospitality',
    licenseNo: 'CR 4650-990862',
    about: 'Penginapan di Madinah dan Jeddah untuk keluarga dan jemaah lanjut usia.',
  },
  rihlah: {
    category: 'transport',
    companyName: 'Rihlah Lintas Hijaz',
    licenseNo: 'TGA 35/990128',
    about: 'Bus dan tiket kereta antara Jeddah, Makkah dan Madinah, dengan petugas di setiap titik jemput.',
  },
  sahara: {
    category: 'transport',
    companyName: 'Sahara Antar Jemput',
    licenseNo: 'TGA 35/990573',
    about: 'Mobil pribadi dengan sopir asal Indonesia yang sudah lama bermukim di Arab Saudi.',
  },
  suluh: {
    category: 'guide',
    companyName: 'Suluh Mutawif Indonesia',
    licenseNo: 'TG 99-2041',
    about: 'Himpunan mutawif dan mutawifah lulusan perguruan tinggi di Makkah dan Madinah.',
  },
  bekal: {
    category: 'extra',
    companyName: 'Bekal Jemaah Sentosa',
    licenseNo: 'NIB 9920-0148-3307',
    about: 'Perlengkapan, paket data dan oleh-oleh, diantar ke rumah, bandara atau hotel Anda.',
  },
} satisfies Record<string, Input<'applyAsPartner'>>;

export type Seller = keyof typeof companies;

export async function addPartners(stack: Stack, { logins }: People): Promise<Record<Seller, Account>> {
  const approved = Object.entries(companies).map(async ([key, application]) => {
    const name = application.companyName;
    const account = key === 'lentera' ? logins.partner : await openAccount(stack, sampleEmail(name), { name });
    const { id } = await account.applyAsPartner(application);
    await logins.admin.approvePartner({ id });
    return [key, account] as const;
  });
  return Object.fromEntries(await Promise.all(approved)) as Record<Seller, Account>;
}

export const pendingPartner: Story = ({ at, logins }) => {
  at(-1, () =>
    logins.pendingPartner.applyAsPartner({
      category: 'hotel',
      companyName: 'Pondok Syisyah Residence',
      licenseNo: 'CR 4031-991205',
      about: 'Apartemen keluarga di Syisyah, dengan bus ke Masjidil Haram setiap waktu salat.',
    }),
  );
};
