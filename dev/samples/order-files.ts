import { makePaper, styles, write, writeRows } from '../../apps/server/src/pdf/paper';
import type { Story } from './world';

const papers: Record<string, [label: string, value: string][]> = {
  'Pembagian kamar dan bus': [
    ['Madinah', 'Hotel Dar Ghamamah, kamar 712'],
    ['Makkah', 'Nomor kamar dibagikan di bus'],
    ['Bus', 'Bus 2, kursi 3 dan 4, dekat pintu'],
    ['Kursi roda', 'Disiapkan di bandara dan di kedua hotel'],
  ],
  'Titik kumpul rombongan': [
    ['Bandara', 'Terminal 3, lima jam sebelum berangkat'],
    ['Masjid Nabawi', 'Di bawah payung dekat pintu pagar 310'],
    ['Masjidil Haram', 'Pelataran depan pintu King Fahd'],
  ],
};

/** What her partner handed over before the trip. */
export const orderFiles: Story = ({ at, offering, logins: { pilgrim } }) => {
  const { id: offeringId, seller, partner } = offering('Umrah Reguler 12 Hari, Madinah');
  at(-9, async () => {
    const trips = (await pilgrim.listOrders({ tab: 'active' })).items.filter(
      (order) => order.offeringId === offeringId,
    );
    for (const { id, code, title: trip } of trips) {
      for (const [title, rows] of Object.entries(papers)) {
        const pdf = await makePaper({ kind: title, code, language: 'id', footnote: partner.companyName }, (doc) => {
          write(doc, trip, styles.title);
          writeRows(doc, rows);
        });
        const { fileKey } = await seller.uploadFile({ file: new File([new Uint8Array(pdf)], `${title}.pdf`) });
        await seller.attachOrderFile({ id, fileKey, title });
      }
    }
  });
};
