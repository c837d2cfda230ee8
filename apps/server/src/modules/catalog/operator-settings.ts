import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import type { OperatorSettings, Parsed } from '@sesafar/contract';
import { offerings, operatorSettings, type Database } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';

// What the Ministry of Religious Affairs reckons that a proper umrah package costs at the least.
const DEFAULT_REFERENCE_PRICE_IDR = 23_000_000;

export const referencePriceIdr = sql`coalesce((select reference_price_idr from ${operatorSettings}), ${DEFAULT_REFERENCE_PRICE_IDR})`;

export const belowReferenceIdr = sql`
  case when ${offerings.category} = 'package' and ${offerings.priceIdr} < ${referencePriceIdr} then ${referencePriceIdr} end
`.mapWith((amount: string): number | null => Number(amount));

export const basisPointsOf = (percent: number): number => Math.round(percent * 100);

export async function readOperatorSettings(db: Database): Promise<OperatorSettings> {
  const [saved] = await db.select().from(operatorSettings);
  return {
    referencePriceIdr: saved?.referencePriceIdr ?? DEFAULT_REFERENCE_PRICE_IDR,
    commissionPercent: (saved?.commissionBp ?? 0) / 100,
  };
}

export function updateOperatorSettings(
  { transact }: Services,
  admin: Viewer,
  { referencePriceIdr: amountIdr, commissionPercent }: Parsed<'updateOperatorSettings'>,
): Promise<OperatorSettings> {
  return transact(async (tx) => {
    const before = await readOperatorSettings(tx);
    const row = {
      referencePriceIdr: amountIdr,
      commissionBp: commissionPercent && basisPointsOf(commissionPercent),
      single: true,
    };
    await tx.insert(operatorSettings).values(row).onConflictDoUpdate({ target: operatorSettings.single, set: row });
    const saved = await readOperatorSettings(tx);
    if (!isDeepStrictEqual(saved, before))
      await recordAct(tx, admin, 'updateOperatorSettings', { amountIdr, commissionPercent });
    return saved;
  });
}
