import { randomInt } from 'node:crypto';
import { asc, sql } from 'drizzle-orm';
import { invalidField, Refusal, type Checkout, type DocumentProblem } from '@sesafar/contract';
import { arg, newId, statement, travellers } from '@sesafar/database';
import {
  formatOrderCode,
  HOLD_MINUTES,
  later,
  MINUTE_MS,
  ORDER_CODE_LENGTH,
  orderTotalIdr,
  seatsLeft,
  SPOKEN_ALPHABET,
} from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { words } from '../../locales';
import type { Transaction } from '../../transaction';
import { documentProblems, type DocumentedTraveller } from '../documents/problems';
import { readTies } from '../family/ties';
import { selectListing } from './listing';
import type { OrderRow } from './order-rows';
import { readCandidates } from './party';

const shareTravellers = statement((db) =>
  db
    .select({ id: travellers.id })
    .from(travellers)
    .where(sql`${travellers.id} = any(${arg('travellerIds')})`)
    .orderBy(asc(travellers.id))
    .for('share'),
);

async function chooseTravellers(
  tx: Transaction,
  booker: Viewer,
  pilgrimId: string,
  travellerIds: string[],
): Promise<DocumentedTraveller[]> {
  // Locked before their documents are read, so that none can be deleted between the gate and the commit.
  await shareTravellers(tx, { travellerIds });
  const candidates = await readCandidates(tx, booker, await readTies(tx, booker.id), pilgrimId);
  const chosen = candidates.filter(({ id }) => travellerIds.includes(id));
  permit(chosen.length === travellerIds.length);
  return chosen;
}

function describeProblem({ reason, type = 'other', validUntil }: DocumentProblem): string {
  if (reason === 'not_ready') return "A traveller's documents are not ready";
  if (reason === 'expires_too_soon') return `Passport must be valid until ${validUntil}`;
  return `${words.en.documents.names[type]} required`;
}

function newOrderCode(): string {
  return formatOrderCode(
    Array.from({ length: ORDER_CODE_LENGTH }, () => SPOKEN_ALPHABET[randomInt(SPOKEN_ALPHABET.length)]).join(''),
  );
}

/** Checks a checkout against what is on sale, refusing in the documented order, and gives the draft that it would make. */
export async function quoteCheckout(tx: Transaction, booker: Viewer, checkout: Checkout): Promise<OrderRow> {
  const { offeringId, slotId, quantity, paymentMethod, notes, pilgrimId = booker.id } = checkout;
  const chosen = await chooseTravellers(tx, booker, pilgrimId, checkout.travellerIds);

  const [listing] = await selectListing(tx, checkout);
  if (
    listing?.status !== 'published' ||
    listing.partnerState !== 'approved' ||
    listing.slot.closed ||
    listing.slot.salesCloseAt <= tx.now
  ) {
    throw new Refusal('offering_unavailable');
  }
  const { terms, slot } = listing;
  if (terms.unit === 'person' && quantity !== chosen.length)
    throw invalidField('quantity', 'Must equal the number of travellers');
  if (seatsLeft(slot) < quantity) throw new Refusal('quota_full', { seatsLeft: seatsLeft(slot) });

  const problems = chosen.flatMap((traveller) => documentProblems(traveller, terms, traveller.userId === booker.id));
  if (problems.length > 0)
    throw new Refusal('document_missing', { problems }, [...new Set(problems.map(describeProblem))].join('. '));

  const totalIdr = orderTotalIdr(terms.priceIdr, quantity);
  if (totalIdr !== (checkout.expectedTotalIdr ?? totalIdr))
    throw new Refusal('price_changed', { priceIdr: terms.priceIdr, totalIdr });

  return {
    ...terms,
    id: newId(),
    code: newOrderCode(),
    status: 'draft',
    userId: pilgrimId,
    bookerId: booker.id,
    offeringId,
    slotId,
    quantity,
    totalIdr,
    paymentMethod,
    notes,
    partnerNote: '',
    createdAt: tx.now,
    expiresAt: later(tx.now, HOLD_MINUTES * MINUTE_MS),
    answerBy: null,
    remindAt: null,
  };
}
