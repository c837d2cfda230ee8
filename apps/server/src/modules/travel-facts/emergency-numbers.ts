import { asc, desc, eq } from 'drizzle-orm';
import { Refusal, type EmergencyNumber, type Parsed } from '@sesafar/contract';
import { emergencyNumbers as numbers, onlyRow } from '@sesafar/database';
import { MAX_EMERGENCY_NUMBERS as limit } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import { recorderOf } from '../audit/recorded';

const recorded = recorderOf<typeof numbers.$inferSelect>(({ number }) => number);

export async function listEmergencyNumbers({ db }: Services): Promise<Answer<'listEmergencyNumbers'>> {
  return { items: await db.select().from(numbers).orderBy(desc(numbers.urgent), asc(numbers.id)), nextCursor: null };
}

export async function addEmergencyNumber(
  { db, transactOnce }: Services,
  admin: Viewer,
  details: Parsed<'addEmergencyNumber'>,
): Promise<EmergencyNumber> {
  const { id } = await transactOnce(async (tx) => {
    if ((await tx.$count(numbers)) >= limit) throw new Refusal('limit_reached', { limit });
    return onlyRow(await recorded(tx, admin, 'addEmergencyNumber', tx.insert(numbers).values(details).returning()));
  });
  return findById(db, numbers, id);
}

export function updateEmergencyNumber(
  { transact }: Services,
  admin: Viewer,
  { id, ...details }: Parsed<'updateEmergencyNumber'>,
): Promise<EmergencyNumber> {
  return transact(async (tx) =>
    found(
      await recorded(
        tx,
        admin,
        'updateEmergencyNumber',
        tx.update(numbers).set(details).where(eq(numbers.id, id)).returning(),
      ),
    ),
  );
}

export function deleteEmergencyNumber(
  { transact }: Services,
  admin: Viewer,
  { id }: Parsed<'deleteEmergencyNumber'>,
): Promise<unknown> {
  return transact((tx) =>
    recorded(tx, admin, 'deleteEmergencyNumber', tx.delete(numbers).where(eq(numbers.id, id)).returning()),
  );
}
