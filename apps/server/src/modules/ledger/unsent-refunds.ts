import { and, eq, ne } from 'drizzle-orm';
import { refunds, type Database } from '@sesafar/database';

export function countUnsentRefunds(db: Database, payerId: string): Promise<number> {
  return db.$count(refunds, and(eq(refunds.payerId, payerId), ne(refunds.state, 'sent')));
}
