import Bowser from 'bowser';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import { knownDevices, users } from '@sesafar/database';
import { targetKind } from '@sesafar/rules';
import type { Caller } from '../../http/handler';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { Transaction } from '../../transaction';
import { keyedHash } from './tokens';

const DEVICES_REMEMBERED = 20;
const LONGEST_USER_AGENT = 300;

export interface Device {
  deviceName: string;
  deviceHash: string | null;
}

/** Only ever our own words or Bowser's, because it is mailed to the account's owner. */
function nameOf(userAgent: string): string {
  // What React Native's networking calls itself on each phone.
  if (userAgent.startsWith('okhttp/')) return 'Sesafar, Android';
  if (userAgent.includes('CFNetwork/')) return 'Sesafar, iOS';
  const { browser, os } = Bowser.parse(userAgent.slice(0, LONGEST_USER_AGENT));
  const known = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return [known, os.name].filter(Boolean).join(', ');
}

export function deviceOf(settings: Settings, { device: { key, userAgent } }: Caller): Device {
  return {
    deviceName: userAgent ? nameOf(userAgent) : '',
    deviceHash: key ? keyedHash(settings, 'device', key) : null,
  };
}

/** The hash of the caller's device if it has signed in to the account at `target`, and else an empty one. */
export async function recogniseDevice({ db, settings }: Services, caller: Caller, target: string): Promise<string> {
  const { deviceHash } = deviceOf(settings, caller);
  if (!deviceHash) return '';
  const [known] = await db
    .select({ deviceHash: knownDevices.deviceHash })
    .from(knownDevices)
    .innerJoin(users, eq(users.id, knownDevices.userId))
    .where(and(eq(users[targetKind(target)], target), eq(knownDevices.deviceHash, deviceHash)));
  return known?.deviceHash ?? '';
}

export async function rememberDevice(tx: Transaction, userId: string, deviceHash: string | null): Promise<void> {
  if (!deviceHash) return;
  const [theirs, usedAt] = [eq(knownDevices.userId, userId), new Date()];
  await tx
    .insert(knownDevices)
    .values({ userId, deviceHash, usedAt })
    .onConflictDoUpdate({ target: [knownDevices.userId, knownDevices.deviceHash], set: { usedAt } });
  const latest = tx
    .select({ deviceHash: knownDevices.deviceHash })
    .from(knownDevices)
    .where(theirs)
    .orderBy(desc(knownDevices.usedAt))
    .limit(DEVICES_REMEMBERED);
  await tx.delete(knownDevices).where(and(theirs, notInArray(knownDevices.deviceHash, latest)));
}
