import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as db from '@sesafar/database';
import { holding, type Holding, type Subject } from './holding';
import { noticesNaming } from './mentions';

type Rows = (subject: Subject) => SQL;

/** Rows whose `owner` column is the subject. */
function ownedBy(owner: PgColumn): Rows {
  return ({ id }) => eq(owner, id);
}

/** Rows whose `reference` column points to a parent row of which the subject is the `owner`. */
function under(reference: PgColumn, owner: PgColumn): Rows {
  return ({ id }) => sql`${reference} in (select id from ${owner.table} where ${eq(owner, id)})`;
}

const ofTheirOrders = (orderId: PgColumn): Rows => under(orderId, db.orders.userId);

/**
 * Everything that is stored about a person: what "Download my data" gives and "Delete my account" erases.
 * A new table that refers to a user goes here or in `impersonalTables`, or a test fails.
 * Erasing runs from top to bottom, so rows come before the rows that they point to or are found through.
 */
export const personalData: Holding[] = [
  holding(db.auditEntries, {
    rows: ({ id }) => sql`about_id = ${id} or subject_id = any(array(
      select ${id}::text
      union select key::text from files where owner_id = ${id}
      union select id::text from documents where user_id = ${id}
      union select id::text from orders where user_id = ${id}))`,
    withheld: [db.auditEntries.actorId, db.auditEntries.note],
    erase: { note: '', details: {} },
  }),
  holding(db.outbox, { rows: ownedBy(db.outbox.userId), withheld: 'all', erase: 'delete' }),
  holding(db.notifications, { rows: ownedBy(db.notifications.userId), erase: 'delete' }),
  holding(db.notifications, { rows: noticesNaming, withheld: 'all', erase: 'delete' }),
  holding(db.idempotencyKeys, {
    rows: ownedBy(db.idempotencyKeys.userId),
    withheld: [db.idempotencyKeys.key, db.idempotencyKeys.inputHash],
    erase: 'delete',
  }),
  holding(db.savedOfferings, { rows: ownedBy(db.savedOfferings.userId), erase: 'delete' }),
  holding(db.tripEntries, { rows: ownedBy(db.tripEntries.userId), erase: 'delete' }),
  holding(db.savedArticles, { rows: ownedBy(db.savedArticles.userId), erase: 'delete' }),
  holding(db.groupWards, { rows: under(db.groupWards.travellerId, db.travellers.userId), erase: 'delete' }),
  holding(db.rollMarks, { rows: under(db.rollMarks.personId, db.travellers.userId), erase: 'delete' }),
  holding(db.leaderInvitations, {
    rows: ({ targets }) => inArray(db.leaderInvitations.target, targets),
    erase: 'delete',
  }),
  holding(db.reports, { rows: ownedBy(db.reports.reporterId), erase: 'delete' }),
  holding(db.copyOpenings, {
    rows: under(db.copyOpenings.copyId, db.sharedDocuments.ownerId),
    withheld: [db.copyOpenings.readerId],
    erase: 'delete',
  }),
  holding(db.sharedDocuments, { rows: ownedBy(db.sharedDocuments.ownerId), erase: 'delete' }),
  holding(db.groupMembers, { rows: ownedBy(db.groupMembers.userId), erase: 'delete' }),
  // A deletion first leaves each group, which hands it on or ends it.
  holding(db.companionGroups, { rows: ownedBy(db.companionGroups.ownerId), erase: 'keep' }),
  // The stars stay, so that no rating moves when someone leaves.
  holding(db.reviews, { rows: ownedBy(db.reviews.userId), erase: { text: '' } }),

  holding(db.chatMessages, {
    rows: under(db.chatMessages.threadId, db.chatThreads.userId),
    erase: 'delete',
    file: db.chatMessages.attachmentKey,
  }),
  holding(db.chatThreads, { rows: ownedBy(db.chatThreads.userId), erase: 'delete' }),
  holding(db.ticketReplies, {
    rows: under(db.ticketReplies.ticketId, db.tickets.userId),
    erase: 'delete',
    file: db.ticketReplies.attachmentKey,
  }),
  holding(db.tickets, { rows: ownedBy(db.tickets.userId), erase: 'delete', file: db.tickets.attachmentKey }),

  holding(db.orders, { rows: ownedBy(db.orders.userId), erase: { notes: '', partnerNote: '', meeting: null } }),
  holding(db.paymentLinks, { rows: ofTheirOrders(db.paymentLinks.orderId), erase: 'keep' }),
  // On whoever's order: a relative who travels on one of theirs is that relative's to download and to erase.
  holding(db.orderTravellers, {
    rows: under(db.orderTravellers.travellerId, db.travellers.userId),
    erase: { name: '', gender: null, birthDate: null },
  }),
  holding(db.rosterEntries, {
    rows: ({ id }) => sql`${db.rosterEntries.id} in (
      select booked.id from order_travellers booked join travellers on travellers.id = traveller_id where user_id = ${id})`,
    erase: 'delete',
    file: db.rosterEntries.visaKey,
  }),
  holding(db.departureActs, { rows: ownedBy(db.departureActs.actorId), erase: 'keep' }),
  holding(db.orderEvents, {
    rows: ofTheirOrders(db.orderEvents.orderId),
    withheld: [db.orderEvents.byUserId],
    erase: { note: '' },
  }),
  holding(db.documentFlags, { rows: ofTheirOrders(db.documentFlags.orderId), erase: 'delete' }),
  holding(db.cancelRequests, {
    rows: (subject) => or(ofTheirOrders(db.cancelRequests.orderId)(subject), eq(db.cancelRequests.askerId, subject.id)),
    erase: { reason: '', answer: '', letterKey: null },
    file: db.cancelRequests.letterKey,
  }),
  holding(db.orderFiles, { rows: ofTheirOrders(db.orderFiles.orderId), erase: 'delete', file: db.orderFiles.key }),

  holding(db.payments, { rows: ownedBy(db.payments.payerId), erase: 'keep' }),
  holding(db.refunds, { rows: ownedBy(db.refunds.payerId), erase: { bankAccount: null } }),
  holding(db.wallets, { rows: ownedBy(db.wallets.userId), erase: 'keep' }),
  holding(db.ledger, { rows: ownedBy(db.ledger.userId), erase: 'keep' }),

  holding(db.documents, { rows: ownedBy(db.documents.userId), erase: 'delete', file: db.documents.fileKey }),
  // An attached file goes or stays with what it is attached to: a partner's ticket is the pilgrim's to keep.
  holding(db.files, { rows: ownedBy(db.files.ownerId), erase: 'keep' }),
  holding(db.files, {
    rows: ({ id }) => and(eq(db.files.ownerId, id), isNull(db.files.purpose)),
    withheld: 'all',
    erase: 'delete',
    file: db.files.key,
  }),

  // The company's name and licence are on its customers' receipts. Suspension takes its offerings off sale.
  holding(db.partners, {
    rows: ownedBy(db.partners.userId),
    erase: {
      about: '',
      phone: null,
      note: '',
      state: sql`case state when 'approved' then 'suspended' when 'pending' then 'withdrawn' else state end`,
    },
  }),
  holding(db.familyLinks, {
    rows: ({ id, targets }) =>
      or(
        eq(db.familyLinks.pilgrimId, id),
        eq(db.familyLinks.memberId, id),
        and(isNull(db.familyLinks.memberId), inArray(db.familyLinks.target, targets)),
      ),
    erase: 'delete',
  }),
  holding(db.partnerStaff, {
    rows: ({ id, targets }) =>
      or(
        eq(db.partnerStaff.memberId, id),
        and(isNull(db.partnerStaff.memberId), inArray(db.partnerStaff.target, targets)),
      ),
    erase: 'delete',
  }),
  holding(db.companyActs, { rows: ownedBy(db.companyActs.actorId), erase: 'keep' }),
  holding(db.companyChanges, { rows: under(db.companyChanges.partnerId, db.partners.userId), erase: 'delete' }),
  holding(db.partnerBankAccounts, {
    rows: under(db.partnerBankAccounts.partnerId, db.partners.userId),
    erase: 'delete',
  }),
  // The operator's record of where its money went.
  holding(db.payouts, { rows: under(db.payouts.partnerId, db.partners.userId), erase: 'keep' }),
  holding(db.signInCodes, {
    rows: ({ targets }) => inArray(db.signInCodes.target, targets),
    withheld: 'all',
    erase: 'delete',
  }),
  holding(db.refreshTokens, {
    rows: under(db.refreshTokens.sessionId, db.sessions.userId),
    withheld: 'all',
    erase: 'delete',
  }),
  holding(db.sessions, {
    rows: ownedBy(db.sessions.userId),
    withheld: [db.sessions.id, db.sessions.deviceHash],
    erase: 'delete',
  }),
  holding(db.knownDevices, { rows: ownedBy(db.knownDevices.userId), withheld: 'all', erase: 'delete' }),
  holding(db.travellers, {
    rows: ownedBy(db.travellers.userId),
    erase: { name: '', birthDate: null, gender: null, nationality: '', kinship: '' },
  }),
  holding(db.users, {
    rows: ownedBy(db.users.id),
    erase: { name: '', email: null, phone: null, walletEnabled: false },
  }),
];

/** These lead to a user, but hold only what was published in a company's or the operator's name. */
export const impersonalTables: PgTable[] = [
  db.announcements,
  db.broadcasts,
  db.offerings,
  db.slots,
  db.slotDays,
  db.listings,
  db.listingCounts,
  db.offeringCards,
  db.offeringWords,
];
