export interface SoundProps {
  uri: string;
  /** A new number plays it from the start, though the address is the same. */
  turn: number;
  paused: boolean;
  /** Called again and again for as long as it is really heard. */
  onProgress: () => void;
  onEnded: () => void;
  onFailed: () => void;
  /** A phone silences an app that leaves the screen. */
  onInterrupted: () => void;
}
