import { z } from 'zod';
import type { RouteName } from '@sesafar/contract';
import { auditEntries } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';

interface Entry {
  action: RouteName;
  subjectId?: string;
  note?: string;
}

export async function recordAudit({ db, clock }: Services, actor: Viewer, entry: Entry): Promise<void> {
  await db.insert(auditEntries).values({ ...entry, actorId: actor.id, at: clock.now() });
}

// What an admin does with their own account is no act of the operator's.
const unaudited = new Set<RouteName>(['updateMe', 'markNotificationsRead', 'markTicketRead', 'uploadFile']);

const telling = z.object({ id: z.string(), note: z.string(), rejectReason: z.string() }).partial().catch({});

/** Every change that an admin makes passes through here, so a new route cannot forget to be audited. */
export async function recordAdminCall(
  services: Services,
  admin: Viewer,
  call: { name: RouteName; input: unknown; answer: unknown },
): Promise<void> {
  if (unaudited.has(call.name)) return;
  const { id = telling.parse(call.answer).id, note, rejectReason } = telling.parse(call.input);
  await recordAudit(services, admin, { action: call.name, subjectId: id, note: note ?? rejectReason });
}
