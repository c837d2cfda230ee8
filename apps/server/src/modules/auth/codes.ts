import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { isRefusal, Refusal, type Parsed } from '@sesafar/contract';
import { onlyRow, signInCodes } from '@sesafar/database';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_RESEND_SECONDS,
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
  SECOND_MS,
  TRIES_PER_CODE,
} from '@sesafar/rules';
import type { Answer, Caller } from '../../http/handler';
import { words } from '../../locales';
import { uncountUse, countUse, tooSoon, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { sendMessage } from '../notifications/send-message';
import { requireReachable } from '../notifications/sms-reach';
import { recogniseDevice } from './devices';
import { keyedHash } from './tokens';

const RESEND_MS = CODE_RESEND_SECONDS * SECOND_MS;
const CODES_PER_TARGET: RateLimit = { name: 'codes_to', times: 10, perMs: HOUR_MS };
// Loose, because a whole group shares a hotel's Wi-Fi.
const CODES_PER_ADDRESS: RateLimit = { name: 'codes_from', times: 1000, perMs: HOUR_MS };
// One address runs out first, so that a single stranger cannot lock the owner out.
const WRONG_TRIES_PER_ADDRESS: RateLimit = { name: 'tries_from', times: 20, perMs: DAY_MS };
const WRONG_TRIES_IN_ALL: RateLimit = { name: 'tries', times: 100, perMs: DAY_MS };

/** A device that has signed in before has a code and limits of its own, which no stranger can use up. */
interface Asker {
  target: string;
  address: string;
  /** Empty for any other device. */
  deviceHash: string;
}

type Code = typeof signInCodes.$inferSelect;
type Counter = [RateLimit, subject: string];

function codeCounters({ target, address, deviceHash }: Asker): Counter[] {
  if (deviceHash) return [[CODES_PER_TARGET, `${target} ${deviceHash}`]];
  return [
    [CODES_PER_TARGET, target],
    [CODES_PER_ADDRESS, address],
  ];
}

function guessCounters({ target, address, deviceHash }: Asker): Counter[] {
  if (deviceHash) return [[WRONG_TRIES_PER_ADDRESS, `${target} ${deviceHash}`]];
  return [
    [WRONG_TRIES_PER_ADDRESS, `${target} ${address}`],
    [WRONG_TRIES_IN_ALL, target],
  ];
}

async function askerOf(services: Services, caller: Caller, target: string): Promise<Asker> {
  return { target, address: caller.address, deviceHash: await recogniseDevice(services, caller, target) };
}

const hashCode = ({ settings }: Services, target: string, code: string): string =>
  keyedHash(settings, 'code', `${target}:${code}`);
const isCode = (target: string, codeHash: string) =>
  and(eq(signInCodes.target, target), eq(signInCodes.codeHash, codeHash));

/** Of requests that come together one saves its code, and only that one is counted. */
async function saveCode(tx: Transaction, asker: Asker, codeHash: string): Promise<void> {
  const { target, deviceHash } = asker;
  const fresh = { codeHash, tries: 0, sentAt: new Date() };
  const saved = await tx
    .insert(signInCodes)
    .values({ target, deviceHash, ...fresh })
    .onConflictDoUpdate({
      target: [signInCodes.target, signInCodes.deviceHash],
      set: fresh,
      setWhere: lte(signInCodes.sentAt, later(new Date(), -RESEND_MS)),
    });
  if (!saved.rowCount) {
    const unused = and(eq(signInCodes.target, target), eq(signInCodes.deviceHash, deviceHash));
    const { sentAt } = onlyRow(await tx.select().from(signInCodes).where(unused));
    throw tooSoon(sentAt.getTime() + RESEND_MS - Date.now());
  }
  for (const counter of codeCounters(asker)) await countUse(tx, ...counter);
}

/** Sends at once and not through the queue, so that the code itself is never stored. */
export async function sendCode(services: Services, caller: Caller, target: string): Promise<Answer<'requestCode'>> {
  const { db, transact, log } = services;
  requireReachable(services, target);
  const asker = await askerOf(services, caller, target);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const codeHash = hashCode(services, target, code);
  await transact((tx) => saveCode(tx, asker, codeHash));
  try {
    const handover = await sendMessage(services, {
      ...words[caller.language].mail.code(code, CODE_MINUTES),
      to: target,
      language: caller.language,
      purpose: asker.deviceHash ? 'returning_code' : 'code',
    });
    if (handover === 'undeliverable') throw new Refusal('address_refused');
    return { target, resendAfterSeconds: CODE_RESEND_SECONDS, delayed: handover === 'unconfirmed' || undefined };
  } catch (error) {
    await db.delete(signInCodes).where(isCode(target, codeHash));
    if (isRefusal(error, 'address_refused')) throw error;
    // An outage of mail or SMS uses up nobody's codes for the hour.
    for (const counter of codeCounters(asker)) await uncountUse(db, ...counter);
    log.warn({ error }, 'A sign-in code could not be sent');
    throw isRefusal(error) ? error : new Refusal('delivery_failed');
  }
}

/** The codes stay locked until the guess is counted, so that guesses made at once gain nothing. */
async function tryCode(tx: Transaction, asker: Asker, guessHash: string, sessionId = ''): Promise<Code | undefined> {
  const { target, deviceHash } = asker;
  // The owner cannot tell her own code from one that a stranger had sent to her, so either works.
  const live = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.target, target),
        inArray(signInCodes.deviceHash, ['', deviceHash, sessionId]),
        lt(signInCodes.tries, TRIES_PER_CODE),
        gt(signInCodes.sentAt, later(new Date(), -CODE_MINUTES * MINUTE_MS)),
      ),
    )
    .returning();
  if (live.length === 0) return undefined;
  for (const counter of guessCounters(asker)) await countUse(tx, ...counter);
  const right = live.find(({ codeHash }) => codeHash === guessHash);
  if (!right) return undefined;

  for (const counter of guessCounters(asker)) await uncountUse(tx, ...counter);
  await tx.delete(signInCodes).where(isCode(target, guessHash));
  return right;
}

/**
 * Uses a code up, or refuses. Tells whether the device has signed in to the account at `target` before, and whether
 * the code is the one kept for `sessionId`.
 */
export async function redeemCode(
  services: Services,
  caller: Caller,
  target: string,
  code: string,
  sessionId?: string,
): Promise<{ returning: boolean; repeated: boolean }> {
  const asker = await askerOf(services, caller, target);
  const right = await services.transact((tx) => tryCode(tx, asker, hashCode(services, target, code), sessionId));
  if (!right) throw new Refusal('invalid_code');
  return { returning: asker.deviceHash !== '', repeated: right.deviceHash === sessionId };
}

/** Files a used code under the session that it opened, for a device that never got the answer and sends it again. */
export async function keepCode(
  tx: Transaction,
  services: Services,
  { target, code }: Parsed<'verifyCode'>,
  sessionId: string,
): Promise<void> {
  await tx
    .insert(signInCodes)
    .values({ target, deviceHash: sessionId, codeHash: hashCode(services, target, code), sentAt: new Date() });
}
