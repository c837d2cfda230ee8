import { isRefusal } from '@sesafar/contract';
import { DAY_MS } from '@sesafar/rules';
import { uncountUse, countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';

/** A `returning_code` is asked for by a device that has signed in before. An `alert` is about an account's safety. */
export type SmsPurpose = 'returning_code' | 'code' | 'alert' | 'notice';

export interface SmsUse {
  /** A notice, unless it says otherwise. */
  purpose?: SmsPurpose;
  /** The account whose own allowance it comes out of. */
  accountId?: string;
}

const MOST_FOR_AN_ACCOUNT = 20;

const daily = (name: string, times: number): RateLimit => ({ name, times, perMs: DAY_MS });

/** Half of the day's cap is kept for codes, and a tenth for those of returning devices, which strangers cannot ask for. */
function sharesOf(cap: number, purpose: SmsPurpose): RateLimit[] {
  const all = daily('sms', cap);
  if (purpose === 'returning_code') return [all];
  const unreserved = daily('sms_unreserved', Math.ceil(cap * 0.9));
  return purpose === 'code' ? [all, unreserved] : [all, unreserved, daily('sms_notices', Math.floor(cap / 2))];
}

/**
 * Counts one SMS, and gives how to take it back. Gives nothing once its account has had enough for the day, and refuses
 * once its share of the cap is used up.
 */
export function allowSms(
  { db, transact, settings }: Services,
  { purpose = 'notice', accountId }: SmsUse,
): Promise<(() => Promise<unknown>) | undefined> {
  const { dailyCap } = settings.sms;
  const shares = sharesOf(dailyCap, purpose);
  const own = daily(`sms_${purpose}_to`, Math.min(MOST_FOR_AN_ACCOUNT, Math.ceil(dailyCap / 10)));
  const takeBack = (): Promise<unknown> =>
    Promise.all([accountId && uncountUse(db, own, accountId), ...shares.map((share) => uncountUse(db, share, 'all'))]);

  return transact(async (tx) => {
    try {
      if (accountId) await countUse(tx, own, accountId);
    } catch (error) {
      if (isRefusal(error, 'rate_limited')) return undefined;
      throw error;
    }
    for (const share of shares) await countUse(tx, share, 'all');
    return takeBack;
  });
}
