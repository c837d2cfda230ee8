import { DAY_MS, IN_TOUCH_DAYS } from './limits';
import { isActive } from './transitions';
import type { OrderStatus } from './vocabulary';

type Timeline = readonly { status: OrderStatus | null; at: Date | string }[];

/**
 * Whether buyer and seller can reach each other: by their thread from `paid`, and by phone from `confirmed`. Both end two
 * weeks after the order does.
 */
export function inTouchSince(from: 'paid' | 'confirmed', timeline: Timeline, now: Date): boolean {
  const ended = timeline.find(({ status }) => status && !isActive(status));
  const lapsed = ended && now.getTime() - new Date(ended.at).getTime() >= IN_TOUCH_DAYS * DAY_MS;
  return !lapsed && timeline.some(({ status }) => status === from);
}
