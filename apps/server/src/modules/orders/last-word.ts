import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, type PaymentRecord } from '@sesafar/rules';
import type { Services } from '../../services';
import { endCharge, type ChargeNews } from './apply-charge';

const TRIES = 3;
const PAUSE_MS = 200;
const AWAY_AFTER_MS = 4 * SECOND_MS;

/**
 * Gives a function that ends an attempt's charge and tells how it stands, for one batch of attempts. It asks about each
 * for as long as the gateway answers about any, however long that takes. A gateway that is away is asked no more, so
 * that it keeps no seats held: money that turns up later is sent back.
 */
export function askingLastWord({
  gateway,
  log,
}: Services): (attempt: PaymentRecord) => Promise<ChargeNews | undefined> {
  let failingSince = Infinity;
  let away = false;
  let answeredAt = 0;

  return async (attempt) => {
    for (let tries = 0; tries < TRIES && !away; tries++) {
      const askedAt = performance.now();
      try {
        const charge = await endCharge(gateway, attempt);
        [answeredAt, failingSince, away] = [performance.now(), Infinity, false];
        return charge;
      } catch (error) {
        log.warn({ error, reference: attempt.id }, 'Polling the gateway for an expiring hold failed');
        failingSince = Math.min(failingSince, Math.max(askedAt, answeredAt));
        away = performance.now() - failingSince >= AWAY_AFTER_MS;
        await sleep(PAUSE_MS);
      }
    }
    return undefined;
  };
}
