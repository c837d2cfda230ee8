import type { AuditDetails, RouteName } from '@sesafar/contract';
import { auditEntries } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';

interface Read {
  action: RouteName;
  subjectId?: string;
  aboutId?: string;
  details?: AuditDetails;
}

/** Call it before an admin is given someone's file, so that no read goes unrecorded. */
export async function auditRead({ db, clock }: Services, admin: Viewer, read: Read): Promise<void> {
  await db.insert(auditEntries).values({ ...read, actorId: admin.id, at: clock.now() });
}
