import type { Position } from '@sesafar/rules';

export type LocationPermission = 'granted' | 'denied' | 'unasked';

/** A cold GPS with no network to help it needs this long. */
export const FIX_WITHIN_MS = 45_000;
export const FIX_GOOD_FOR_MS = 60_000;

export interface Locator {
  permission: () => Promise<LocationPermission>;
  /** Shows the system's question, if the system still allows it to be asked. */
  askPermission: () => Promise<LocationPermission>;
  /** Rejects when there is no fix in time. */
  position: () => Promise<Position>;
  /** Where a refusal can be taken back. Only on a phone. */
  openSettings?: () => Promise<void>;
}
