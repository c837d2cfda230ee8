import { z } from 'zod';
import { auditDetails, routes, type RouteName } from '@sesafar/contract';
import { auditEntries } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { markQueuesStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transact } from '../../transaction';

// What an admin does for themselves is no act of the operator's.
const PERSONAL = /^\/(auth|files|groups|lost-cards|notifications|saved-)/;

export function isAudited(name: RouteName): boolean {
  const { method, path } = routes[name];
  return method !== 'GET' && !PERSONAL.test(path) && name !== 'updateMe' && name !== 'markTicketRead';
}

/** The first of these fields that a request or a record has, in this shape. */
function pick<Value>(source: unknown, shape: z.ZodType<Value>, ...names: string[]): Value | undefined {
  const fields = Object(source) as Record<string, unknown>;
  return names.map((name) => shape.safeParse(fields[name]).data).find((value) => value !== undefined);
}

const [text, amount] = [z.string().min(1), z.number()];
const { documentType, walletEnabled, status } = auditDetails.shape;

function describe(input: unknown, record: unknown): Partial<typeof auditEntries.$inferInsert> {
  const isAccount = pick(record, text, 'role') !== undefined;
  const written = ['note', 'rejectReason', 'bankName', 'accountNo', 'accountName', 'transferRef'];
  return {
    subjectId: pick(input, text, 'id') ?? pick(record, text, 'id'),
    aboutId: isAccount ? pick(record, text, 'id') : pick(record, text, 'userId', 'payerId'),
    note: written.flatMap((name) => pick(input, text, name) ?? []).join(' · '),
    details: {
      label: pick(record, text, 'code', 'companyName', 'title', 'offeringTitle', 'subject', 'number'),
      documentType: pick(record, documentType, 'type'),
      expiryDate: pick(input, text, 'expiryDate'),
      walletEnabled: pick(input, walletEnabled, 'walletEnabled'),
      status: pick(input, status, 'status'),
      amountIdr:
        pick(input, amount, 'amountIdr', 'refundIdr', 'priceIdr', 'referencePriceIdr', 'idrPerSar') ??
        pick(record, amount, 'amountIdr'),
    },
  };
}

/**
 * Makes the first transaction of an admin's request write its audit entry too, so that neither commits without the
 * other. That transaction gives the record that it acted on, or nothing if there was nothing to do.
 */
export function withAudit(services: Services, admin: Viewer, action: RouteName, input: unknown): Services {
  let committed = false;
  const transact: Transact = async (work) => {
    if (committed) return services.transact(work);
    const result = await services.transact(async (tx) => {
      const record = await work(tx);
      if (record === undefined) return record;
      await tx.insert(auditEntries).values({ ...describe(input, record), action, actorId: admin.id, at: tx.now });
      markQueuesStale(tx);
      return record;
    });
    committed = true;
    return result;
  };
  return { ...services, transact, transactOnce: transact };
}
