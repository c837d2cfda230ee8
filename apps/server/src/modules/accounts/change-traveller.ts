import { eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { onlyRow, travellers } from '@sesafar/database';
import { DAY_MS, identityChanged, identityOf, sameIdentity } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { unverifyDocuments } from '../documents/documents';
import { commandOrder } from '../orders/command-order';
import { activeOrdersOf } from '../orders/booked-travellers';
import { lockOrder } from '../orders/load-order';
import { lockTraveller, type TravellerRow } from '../people/travellers';
import { changeUser, readUser } from '../people/users';

// Each one is an e-mail or an SMS to a partner.
const CHANGES_WHILE_BOOKED: RateLimit = { name: 'traveller_changes', times: 20, perMs: DAY_MS };

async function changeTraveller(
  tx: Transaction,
  viewer: Viewer,
  details: Parsed<'updateTraveller'>,
): Promise<TravellerRow> {
  if (details.id === viewer.id) await changeUser(tx, viewer.id, { name: details.name });
  const before = await lockTraveller(tx, details.id);
  permit(before.userId === viewer.id);
  const after = onlyRow(await tx.update(travellers).set(details).where(eq(travellers.id, before.id)).returning());
  if (sameIdentity(before, after)) return after;

  if (identityChanged(before, after)) await unverifyDocuments(tx, after);
  const booked = await activeOrdersOf(tx, after);
  if (booked.length > 0) await countUse(tx, CHANGES_WHILE_BOOKED, after.id);
  for (const { id, userId } of booked) {
    commandOrder(tx, await lockOrder(tx, id), {
      kind: 'change_traveller',
      travellerId: after.id,
      before: identityOf(before),
      by: userId === viewer.id ? 'pilgrim' : 'family',
      byUserId: viewer.id,
    });
  }
  return after;
}

export function updateTraveller(
  { transact }: Services,
  viewer: Viewer,
  details: Parsed<'updateTraveller'>,
): Promise<TravellerRow> {
  return transact((tx) => changeTraveller(tx, viewer, details));
}

export function updateMe(
  { transact }: Services,
  viewer: Viewer,
  { language, ...details }: Parsed<'updateMe'>,
): Promise<Answer<'updateMe'>> {
  return transact(async (tx) => {
    if (language) await changeUser(tx, viewer.id, { language });
    await changeTraveller(tx, viewer, { ...details, id: viewer.id });
    return readUser(tx, viewer.id);
  });
}
