import type { PooledDatabase } from '@sesafar/database';
import type { AccountHost } from '../../dev/accounts';
import type { Inbox } from '../../dev/tools/inbox';
import { bankAccount } from '../support/admin-cases';
import type { Given } from '../support/given';
import { emitOnce } from '../support/sockets';
import { gatherCast, type Caller } from './cast';
import { freshRecords } from './fresh';

export interface Stage extends AccountHost {
  db: PooledDatabase;
  inbox: Inbox;
  given: Given;
}

/** The cast, and one record of each kind for the calls that only read. */
export async function setScene(stage: Stage) {
  const { apiUrl, given } = stage;
  const cast = await gatherCast(given);
  const { owner, partner, admin } = cast;

  const passport = await given.document(owner, 'passport', { passportNo: 'X7654321' });
  const mother = await owner.addTraveller({ name: 'Hajjah Maimunah' });
  const photoKey = await given.file(partner);
  const { offering, slot } = await given.offering({
    partner,
    priceIdr: 10_000,
    quota: 100_000,
    requiredDocs: ['passport'],
    photos: [photoKey],
  });
  const draftPhotoKey = await given.file(partner);
  const draft = await partner.createOffering({
    title: 'Kurma yang belum diumumkan',
    description: '',
    city: 'madinah',
    priceIdr: 10_000,
    requiredDocs: [],
    photos: [draftPhotoKey],
    slots: [{ startDate: slot.startDate, endDate: slot.endDate, quota: 5 }],
  });

  const write = async (title: string, publishedAt?: string) =>
    admin.createArticle({ kind: 'experience', title, body: 'Isi', coverKey: await given.file(admin), publishedAt });
  const [article, draftArticle] = [await write('Umrah pertama', '2026-01-01'), await write('Kabar yang ditahan')];

  const fresh = freshRecords(stage, given, cast, offering);
  const orderFile = await fresh.orderFile();
  const order = await owner.getOrder({ id: orderFile.id });
  const refund = await fresh.refund();
  const ticket = await owner.openTicket({ subject: 'Obat', body: 'Ibu saya membawa insulin' });
  const group = await owner.createGroup({ name: 'Keluarga' });
  const thread = await owner.openThread();
  const message = { threadId: thread.id, text: 'Nama di paspor saya keliru', attachmentKey: await given.file(owner) };
  await emitOnce(apiUrl, owner.session.accessToken, 'message:send', message);

  /** Who may find each of these in any answer at all. */
  const secrets: Record<string, { text: string; for: Caller[] }> = {
    'passport number': { text: passport.passportNo!, for: ['owner', 'partner', 'admin'] },
    'passport file': { text: passport.fileKey, for: ['owner', 'admin'] },
    'e-mail address': { text: owner.email, for: ['owner', 'admin'] },
    'bank account': { text: bankAccount.accountNo, for: ['owner', 'admin'] },
    'traveller in care': { text: mother.name, for: ['owner', 'bookingMember'] },
    'order code': { text: order.code, for: ['owner', 'member', 'bookingMember', 'partner', 'admin'] },
    'attached file': { text: orderFile.key, for: ['owner', 'partner', 'admin'] },
    'chat message': { text: message.text, for: ['owner', 'admin'] },
    ticket: { text: ticket.body, for: ['owner', 'admin'] },
    'join code': { text: group.joinCode, for: ['owner'] },
    'draft offering': { text: draft.title, for: ['partner'] },
    'draft article': { text: draftArticle.title, for: ['admin'] },
  };

  const published = { offering, slot, photoKey, draft, draftPhotoKey, article, draftArticle };
  const personal = { passport, mother, order, orderFile, refund, ticket, thread, message };
  return { ...cast, ...published, ...personal, given, fresh, secrets };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
