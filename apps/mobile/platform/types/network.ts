export interface Network {
  /** Calls back with the state now and on every change. Returns how to stop. */
  watch: (onChange: (online: boolean) => void) => () => void;
}
