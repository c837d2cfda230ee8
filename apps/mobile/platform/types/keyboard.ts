/** Reports each plain key that is pressed outside a field or a dialog, in lower case. Returns how to stop. */
export type WatchKeys = (onKey: (key: string) => void) => () => void;
