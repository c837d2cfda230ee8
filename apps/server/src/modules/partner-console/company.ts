import { eq } from 'drizzle-orm';
import { onlyRow, partners, type Database } from '@sesafar/database';
import { HOUR_MS } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { RateLimit } from '../../rate-limit';

export const SPREADSHEETS: RateLimit = { name: 'partner_spreadsheets', times: 120, perMs: HOUR_MS };

export function partnerIdOf({ partnerId }: Viewer): string {
  permit(partnerId);
  return partnerId;
}

export async function companyNameOf(db: Database, partner: Viewer): Promise<string> {
  return onlyRow(
    await db
      .select()
      .from(partners)
      .where(eq(partners.id, partnerIdOf(partner))),
  ).companyName;
}
