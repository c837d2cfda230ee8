import { authenticate } from '../../apps/server/src/modules/auth/authenticate';
import { markThreadRead, sendChatMessage } from '../../apps/server/src/modules/support/messages';
import type { Account } from '../accounts';
import { HOUR, MINUTE } from './timeline';
import { cycle, type Story, type World } from './world';

interface Exchange {
  by: Account;
  on: number;
  /** How the title of the order that it is about starts. */
  about?: string;
  /** The user's and the team's, in turn. */
  lines: [string, ...string[]];
}

async function orderIdOf({ by, about }: Exchange): Promise<string | undefined> {
  return about && (await by.listOrders()).items.find(({ title }) => title.startsWith(about))?.id;
}

function chat({ at, stack, logins }: World, exchange: Exchange): void {
  const { services } = stack.server;
  const { by, on, lines } = exchange;
  lines.forEach((text, turn) =>
    at(on + 3 * turn * MINUTE, async () => {
      const { id: threadId } = await by.openThread({ orderId: await orderIdOf(exchange) });
      const writer = await authenticate(services, (turn % 2 ? logins.admin : by).session.accessToken);
      await markThreadRead(services, writer, await sendChatMessage(services, writer, { threadId, text }));
    }),
  );
}

function ticket({ at, logins }: World, subject: string, exchange: Exchange & { closed?: true }): void {
  const {
    by,
    on,
    closed,
    lines: [body, ...replies],
  } = exchange;
  at(on, async () => {
    const { id } = await by.openTicket({ subject, body, orderId: await orderIdOf(exchange) });
    replies.forEach((text, turn) =>
      at(on + (turn + 1) * HOUR, async () => {
        const writer = turn % 2 ? by : logins.admin;
        await writer.markTicketRead({ id });
        await writer.replyToTicket({ id, text });
      }),
    );
    if (closed) at(on + 1, () => logins.admin.markTicketRead({ id }).then(() => by.closeTicket({ id })));
  });
}

export const support: Story = (world) => {
  const {
    at,
    stack,
    crowd,
    logins: { admin, pilgrim, partner },
  } = world;

  chat(world, {
    by: pilgrim,
    on: -3 * HOUR,
    about: 'Umrah Reguler',
    lines: [
      'Assalamu’alaikum. Lusa kami pindah ke Makkah. Apakah kursi roda Ibu boleh dibawa di bus?',
      'Wa’alaikumussalam, Bu Siti. Boleh, nanti dilipat dan masuk bagasi. Sudah kami sampaikan ke pembimbing rombongan.',
      'Terima kasih. Kalau untuk tawaf bagaimana?',
      'Ibu sudah memesan pendamping lansia, jadi beliau yang mendorong kursi roda saat tawaf dan sai. Vouchernya ada di halaman pesanan.',
    ],
  });
  chat(world, {
    by: cycle(crowd, 7),
    on: -5 * HOUR,
    about: 'Umrah Ramah Lansia',
    lines: ['Saya sudah bayar, tetapi statusnya belum dikonfirmasi. Kira-kira berapa lama lagi ya?'],
  });
  chat(world, {
    by: cycle(crowd, 1),
    on: -50 * MINUTE,
    lines: [
      'Nama ibu saya di paspor berbeda satu huruf dengan di kartu vaksin. Apakah jadi masalah?',
      'Boleh kami tahu ejaan di keduanya, Bu?',
      'Di paspor Sri Mulyati, di kartu vaksin Sri Muljati.',
    ],
  });
  chat(world, { by: cycle(crowd, 8), on: -8 * MINUTE, lines: ['Min, fitur dompet bisa diaktifkan untuk akun saya?'] });

  ticket(world, 'Kuitansi untuk pengajuan cuti', {
    by: pilgrim,
    on: -25,
    about: 'Umrah Reguler',
    closed: true,
    lines: [
      'Kantor meminta bukti pembayaran umrah untuk pengajuan cuti. Di mana saya bisa mendapatkannya?',
      'Kuitansi bisa Ibu unduh sebagai PDF di halaman pesanan, di bawah rincian pembayaran.',
      'Sudah ketemu. Terima kasih.',
    ],
  });
  ticket(world, 'Permintaan kamar berdekatan', {
    by: cycle(crowd, 3),
    on: -28 * HOUR,
    lines: [
      'Kami berangkat bertiga dengan anak. Apakah kamar kami bisa diatur berdekatan, di Makkah maupun di Madinah?',
    ],
  });
  ticket(world, 'Perubahan nomor izin usaha', {
    by: partner,
    on: -4 * HOUR,
    lines: ['Izin kami baru diperbarui. Dokumen apa yang perlu kami kirim agar nomor di halaman mitra ikut diganti?'],
  });

  at(-9, async () => {
    await admin.sendBroadcast({
      title: 'Waspada penipuan atas nama Sesafar',
      body: 'Tim kami tidak pernah meminta kode masuk atau transfer ke rekening pribadi. Bayarlah hanya lewat aplikasi.',
      target: '/help',
    });
    await stack.server.runDeadlines();
  });
};
