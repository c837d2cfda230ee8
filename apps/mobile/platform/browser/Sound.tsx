import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { SoundProps } from '../types/sound';

/** One element plays every file, because Safari lets only an element that a tap has started go on by itself. */
export function Sound({ uri, turn, paused, onProgress, onEnded, onFailed }: SoundProps): ReactElement {
  const audio = useRef<HTMLAudioElement>(null);
  const fail = useEffectEvent(onFailed);
  useEffect(() => {
    if (audio.current) audio.current.currentTime = 0;
  }, [turn]);
  useEffect(() => {
    if (paused) audio.current?.pause();
    // A pause or the next file aborts one that is still starting, which is no failure.
    else audio.current?.play().catch((error: Error) => error.name === 'AbortError' || fail());
  }, [uri, turn, paused]);
  return <audio ref={audio} src={uri} onTimeUpdate={onProgress} onEnded={onEnded} onError={onFailed} />;
}
