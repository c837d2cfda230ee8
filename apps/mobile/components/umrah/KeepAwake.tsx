import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is mounted. */
export function KeepAwake(): null {
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
