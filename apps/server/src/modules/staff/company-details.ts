import { and, eq, getTableColumns } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { companyChanges, offerings, partners, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import { markStale, markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { noteOf, recordAct } from '../audit/record-act';
import { relist } from '../catalog/relist';
import { notify } from '../notifications/notify';
import { partnerIdOf } from '../partner-console/company';
import { accountsOfCompany, ownedCompanyOf } from '../people/company-accounts';
import { lockUser } from '../people/users';

type Company = Answer<'getCompany'>;
type Registration = Pick<Company, 'companyName' | 'licenseNo'>;

const differences = (one: Registration, other: Registration): string[] =>
  (['companyName', 'licenseNo'] as const).filter((field) => one[field] !== other[field]);

async function readCompany(db: Database, id: string): Promise<Company> {
  return found(
    await db
      .select({ ...getTableColumns(partners), change: companyChanges })
      .from(partners)
      .leftJoin(companyChanges, eq(companyChanges.partnerId, partners.id))
      .where(eq(partners.id, id)),
  );
}

/** A partner changes under the lock of its owner's account. */
async function lockCompany(tx: Transaction, id: string): Promise<Company> {
  await lockUser(tx, (await findById(tx, partners, id)).userId);
  return readCompany(tx, id);
}

export const getCompany = ({ db }: Services, partner: Viewer): Promise<Company> =>
  readCompany(db, partnerIdOf(partner));

/** Sending the name and licence number that stand takes a waiting change back. */
export function updateCompany({ transact }: Services, owner: Viewer, edits: Parsed<'updateCompany'>): Promise<Company> {
  const id = ownedCompanyOf(owner);
  return transact(async (tx) => {
    const before = await lockCompany(tx, id);
    const asked = before.change ?? before;
    const {
      about = before.about,
      phone = before.phone,
      companyName = asked.companyName,
      licenseNo = asked.licenseNo,
    } = edits;
    await tx
      .update(partners)
      .set({ about, phone: phone || null })
      .where(eq(partners.id, id));
    if (differences({ companyName, licenseNo }, asked).length > 0) {
      await tx.delete(companyChanges).where(eq(companyChanges.partnerId, id));
      if (differences({ companyName, licenseNo }, before).length > 0)
        await tx.insert(companyChanges).values({ partnerId: id, companyName, licenseNo, askedAt: tx.now });
    }
    markStaleForAdmins(tx, 'partners');
    return readCompany(tx, id);
  });
}

/** Ends the change that the admin saw, and tells the owner. A `note` is the reason for refusing it. */
async function endChange(
  tx: Transaction,
  admin: Viewer,
  { id, note, ...seen }: Registration & { id: string; note?: string },
): Promise<void> {
  const { change, userId, companyName } = await lockCompany(tx, id);
  if (!change) throw new Refusal('already_decided');
  const fields = differences(seen, change);
  if (fields.length > 0) throw new Refusal('edited_meanwhile', { fields });

  await tx.delete(companyChanges).where(eq(companyChanges.partnerId, id));
  await recordAct(tx, admin, note ? 'refuseCompanyChange' : 'approveCompanyChange', {
    subjectId: id,
    aboutId: userId,
    holderName: companyName,
    note: noteOf(seen.companyName, seen.licenseNo, note),
  });
  notify(tx, {
    userIds: [userId],
    target: '/partner/company',
    urgent: true,
    text: ({ staff }) =>
      note ? staff.changeRefused(companyName, note) : staff.changeApproved(seen.companyName, seen.licenseNo),
  });
  markStale(tx, await accountsOfCompany(tx, id), 'partners');
}

export async function approveCompanyChange(
  { db, transactOnce }: Services,
  admin: Viewer,
  checked: Parsed<'approveCompanyChange'>,
): Promise<Company> {
  const { id, ...registered } = checked;
  await transactOnce(async (tx) => {
    await endChange(tx, admin, checked);
    await tx.update(partners).set(registered).where(eq(partners.id, id));
    // The catalog finds offerings by their partner's name.
    const published = await tx
      .select({ id: offerings.id })
      .from(offerings)
      .where(and(eq(offerings.partnerId, id), eq(offerings.status, 'published')))
      .orderBy(offerings.id)
      .for('no key update');
    for (const offering of published) await relist(tx, offering.id);
  });
  return readCompany(db, id);
}

export async function refuseCompanyChange(
  { db, transactOnce }: Services,
  admin: Viewer,
  refused: Parsed<'refuseCompanyChange'>,
): Promise<Company> {
  await transactOnce((tx) => endChange(tx, admin, refused));
  return readCompany(db, refused.id);
}
