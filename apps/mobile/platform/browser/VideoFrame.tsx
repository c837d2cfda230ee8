import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { VideoFrameProps } from '../types/video';

export function VideoFrame({ url, title, onLoaded, onFailed }: VideoFrameProps): ReactElement {
  const fail = useEffectEvent(onFailed);
  // A frame never says that it failed, so a request of our own finds out whether the player can be reached.
  useEffect(() => {
    const probe = new AbortController();
    fetch(url, { method: 'HEAD', mode: 'no-cors', signal: probe.signal }).catch(() => probe.signal.aborted || fail());
    return () => probe.abort();
  }, [url]);

  return (
    <iframe
      title={title}
      src={url}
      onLoad={onLoaded}
      allow="autoplay; encrypted-media"
      sandbox="allow-scripts allow-same-origin"
      referrerPolicy="strict-origin"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
