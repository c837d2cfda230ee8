export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
  /** Runs `task` while no other copy of the app, such as a second browser tab, runs one. */
  exclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Calls back when another copy of the app saves something, as it does on signing in or out. Returns how to stop. */
  watch?: (onChange: (key: string) => void) => () => void;
}
