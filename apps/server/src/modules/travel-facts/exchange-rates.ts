import { desc, eq } from 'drizzle-orm';
import type { ExchangeRate, Parsed } from '@sesafar/contract';
import { exchangeRates } from '@sesafar/database';
import { dayInJakarta, withDollarRate } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';

const RATES_LISTED = 10;

export async function listExchangeRates({ db }: Services): Promise<Answer<'listExchangeRates'>> {
  const items = await db.select().from(exchangeRates).orderBy(desc(exchangeRates.date)).limit(RATES_LISTED);
  return { items, nextCursor: null };
}

export function setExchangeRate(
  { transact }: Services,
  admin: Viewer,
  typed: Parsed<'setExchangeRate'>,
): Promise<ExchangeRate> {
  return transact(async (tx) => {
    const rate = { date: dayInJakarta(tx.now), ...withDollarRate(typed) };
    const [before] = await tx.select().from(exchangeRates).where(eq(exchangeRates.date, rate.date));
    if (before?.idrPerSar === rate.idrPerSar && before.idrPerUsd === rate.idrPerUsd) return rate;
    await tx.insert(exchangeRates).values(rate).onConflictDoUpdate({ target: exchangeRates.date, set: rate });
    await recordAct(tx, admin, 'setExchangeRate', { amountIdr: rate.idrPerSar });
    return rate;
  });
}
