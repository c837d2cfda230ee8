export interface VideoFrameProps {
  url: string;
  title: string;
  onLoaded: () => void;
  onFailed: () => void;
}

/** Gives the app the whole screen until the returned function is called. `onBack` is the system's own way out. */
export type TakeFullScreen = (onBack: () => void) => () => void;
