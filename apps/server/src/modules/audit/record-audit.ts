import { z } from 'zod';
import { auditDetails, type AuditDetails, type RouteName } from '@sesafar/contract';
import { auditEntries } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { markQueuesStale } from '../../realtime/rooms';
import type { Services } from '../../services';

interface Entry {
  action: RouteName;
  subjectId?: string;
  aboutId?: string;
  details?: AuditDetails;
  note?: string;
}

export async function recordAudit({ db, clock }: Services, actor: Viewer, entry: Entry): Promise<void> {
  await db.insert(auditEntries).values({ ...entry, actorId: actor.id, at: clock.now() });
}

// What an admin does with their own account is no act of the operator's.
const unaudited = new Set<RouteName>([
  'updateMe',
  'markNotificationsRead',
  'markTicketRead',
  'uploadFile',
  'saveOffering',
  'unsaveOffering',
  'saveArticle',
  'unsaveArticle',
]);

/** The first of these fields that a request or an answer has, in this shape. */
function pick<Value>(record: unknown, shape: z.ZodType<Value>, ...names: string[]): Value | undefined {
  const fields = Object(record) as Record<string, unknown>;
  return names.map((name) => shape.safeParse(fields[name]).data).find((value) => value !== undefined);
}

const [text, amount] = [z.string().min(1), z.number()];
const { documentType, walletEnabled, status } = auditDetails.shape;

function describe(input: unknown, answer: unknown): Omit<Entry, 'action'> {
  const isAccount = pick(answer, text, 'role') !== undefined;
  const written = ['note', 'rejectReason', 'bankName', 'accountNo', 'accountName', 'transferRef'];
  return {
    subjectId: pick(input, text, 'id') ?? pick(answer, text, 'id'),
    aboutId: isAccount ? pick(answer, text, 'id') : pick(answer, text, 'userId', 'payerId'),
    note: written.flatMap((name) => pick(input, text, name) ?? []).join(' · '),
    details: {
      label: pick(answer, text, 'code', 'companyName', 'title', 'offeringTitle', 'subject', 'number'),
      documentType: pick(answer, documentType, 'type'),
      expiryDate: pick(input, text, 'expiryDate'),
      walletEnabled: pick(input, walletEnabled, 'walletEnabled'),
      status: pick(input, status, 'status'),
      amountIdr:
        pick(input, amount, 'amountIdr', 'refundIdr', 'priceIdr', 'referencePriceIdr', 'idrPerSar') ??
        pick(answer, amount, 'amountIdr'),
    },
  };
}

/** Every change that an admin makes passes through here, so a new route cannot forget to be audited. */
export async function recordAdminCall(
  services: Services,
  admin: Viewer,
  { name, input, answer }: { name: RouteName; input: unknown; answer: unknown },
): Promise<void> {
  if (unaudited.has(name)) return;
  await recordAudit(services, admin, { action: name, ...describe(input, answer) });
  markQueuesStale(services);
}
