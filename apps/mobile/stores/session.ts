import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@sesafar/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  /** The last copy that the server gave, so that a cold start needs no network. Tokens are in the token store. */
  user: User | null;
  /** Whose session ran out. Their data stays on the device for their return. */
  expiredUserId: string | null;
  /** A guest has been to Welcome and chose to look around. */
  lookingAround: boolean;
}

export const SESSION_KEY = 'session';

const signedOut: Session = { user: null, expiredUserId: null, lookingAround: false };

export const useSession = create<Session>()(
  persist(() => signedOut, { name: SESSION_KEY, version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

/** Whose caches and drafts are in use. */
export function accountIdOf({ user }: Session): string {
  return user?.id ?? 'guest';
}

export function currentAccountId(): string {
  return accountIdOf(useSession.getState());
}

export function beginSession(user: User): void {
  useSession.setState({ ...signedOut, user });
}

/** Ignores an answer that arrives after its account has left. */
export function updateSessionUser(user: User): void {
  if (user.id === currentAccountId()) useSession.setState({ user });
}

export function expireSession(): void {
  const { user } = useSession.getState();
  if (user) useSession.setState({ ...signedOut, expiredUserId: user.id });
}

export function endSession(): void {
  useSession.setState(signedOut);
}

export function lookAround(): void {
  useSession.setState({ lookingAround: true });
}
