import type { User } from '@sesafar/contract';
import { createSavedStore } from './saved-store';

interface Session {
  /** The last copy that the server gave, so that a cold start needs no network. Tokens are in the token store. */
  user: User | null;
  /** Whose session ran out. Their data stays on the device for their return. */
  expiredUserId: string | null;
  /** The last session was ended from somewhere else, and its data was wiped. */
  endedElsewhere: boolean;
  /** A guest has been to Welcome and chose to look around. */
  lookingAround: boolean;
}

export const SESSION_KEY = 'session';
export const GUEST_ID = 'guest';

const signedOut: Session = { user: null, expiredUserId: null, endedElsewhere: false, lookingAround: false };

export const useSession = createSavedStore(() => SESSION_KEY, 1, signedOut);

/** Whose caches and drafts are in use. */
export function accountIdOf({ user }: Session): string {
  return user?.id ?? GUEST_ID;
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

export function endSession({ elsewhere = false } = {}): void {
  useSession.setState({ ...signedOut, endedElsewhere: elsewhere });
}

export function lookAround(): void {
  useSession.setState({ lookingAround: true });
}
