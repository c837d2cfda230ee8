import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { isRefusal, Refusal } from '@sesafar/contract';
import { signInCodes } from '@sesafar/database';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_RESEND_SECONDS,
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
  SECOND_MS,
} from '@sesafar/rules';
import type { Caller } from '../../http/handler';
import { words } from '../../locales';
import { spend, tooSoon, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { canReach, sendMessage } from '../notifications/send-message';
import { keyedHash } from './tokens';

const TRIES_PER_CODE = 5;
const RESEND_MS = CODE_RESEND_SECONDS * SECOND_MS;
const CODES_PER_TARGET: RateLimit = { name: 'codes_to', times: 10, perMs: HOUR_MS };
// Loose, because a whole group shares a hotel's Wi-Fi.
const CODES_PER_ADDRESS: RateLimit = { name: 'codes_from', times: 1000, perMs: HOUR_MS };
// One address runs out first, so that a single stranger cannot lock the owner out.
const WRONG_TRIES_PER_ADDRESS: RateLimit = { name: 'tries_from', times: 20, perMs: DAY_MS };
const WRONG_TRIES_IN_ALL: RateLimit = { name: 'tries', times: 100, perMs: DAY_MS };

const hashCode = ({ settings }: Services, target: string, code: string): string =>
  keyedHash(settings, 'code', `${target}:${code}`);
const isCode = (target: string, codeHash: string) =>
  and(eq(signInCodes.target, target), eq(signInCodes.codeHash, codeHash));

/** Gives a function that undoes it, so that an outage of mail or SMS uses up nobody's codes for the hour. */
async function saveCode({ db }: Services, target: string, codeHash: string): Promise<() => Promise<unknown>> {
  const fresh = { codeHash, tries: 0, sentAt: new Date() };
  const [unused] = await db.select().from(signInCodes).where(eq(signInCodes.target, target));
  const waitMs = unused ? unused.sentAt.getTime() + RESEND_MS - Date.now() : 0;
  if (waitMs > 0) throw tooSoon(waitMs);
  const takeBack = await spend(db, CODES_PER_TARGET, target);
  const saved = await db
    .insert(signInCodes)
    .values({ target, ...fresh })
    .onConflictDoUpdate({
      target: signInCodes.target,
      set: fresh,
      setWhere: lte(signInCodes.sentAt, later(new Date(), -RESEND_MS)),
    });
  if (!saved.rowCount) throw tooSoon(RESEND_MS);
  return () => Promise.all([takeBack(), db.delete(signInCodes).where(isCode(target, codeHash))]);
}

/** Sends at once and not through the queue, so that the code itself is never stored. */
export async function sendCode(
  services: Services,
  { address, language }: Caller,
  target: string,
): Promise<{ target: string; resendAfterSeconds: number }> {
  if (!canReach(services, target)) throw new Refusal('phone_unsupported');
  await spend(services.db, CODES_PER_ADDRESS, address);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const undo = await saveCode(services, target, hashCode(services, target, code));
  try {
    await sendMessage(services, { ...words[language].mail.code(code, CODE_MINUTES), to: target, language });
  } catch (error) {
    await undo();
    services.log.warn({ error }, 'A code could not be sent');
    throw isRefusal(error) ? error : new Refusal('delivery_failed');
  }
  return { target, resendAfterSeconds: CODE_RESEND_SECONDS };
}

/** Uses a code up, or refuses. Each try is counted before it is compared, so that tries made at once gain nothing. */
export async function redeemCode(services: Services, { address }: Caller, target: string, code: string): Promise<void> {
  const { db } = services;
  const counted = [
    await spend(db, WRONG_TRIES_PER_ADDRESS, `${target} ${address}`),
    await spend(db, WRONG_TRIES_IN_ALL, target),
  ];
  const tried = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.target, target),
        lt(signInCodes.tries, TRIES_PER_CODE),
        gt(signInCodes.sentAt, later(new Date(), -CODE_MINUTES * MINUTE_MS)),
      ),
    );
  const used =
    tried.rowCount && (await db.delete(signInCodes).where(isCode(target, hashCode(services, target, code)))).rowCount;
  if (!used) throw new Refusal('invalid_code');
  await Promise.all(counted.map((takeBack) => takeBack()));
}
