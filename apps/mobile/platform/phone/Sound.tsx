import { type AudioStatus, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import type { SoundProps } from '../types/sound';

export function Sound({ uri, turn, paused, onProgress, onEnded, onFailed }: SoundProps): null {
  const player = useAudioPlayer();
  const report = useEffectEvent(({ didJustFinish, playbackState, playing, isBuffering }: AudioStatus) => {
    if (didJustFinish) onEnded();
    else if (playbackState === 'failed') onFailed();
    else if (playing && !isBuffering) onProgress();
  });
  useEffect(() => {
    // A pilgrim's phone is on silent for most of the day.
    void setAudioModeAsync({ playsInSilentMode: true });
    const listening = player.addListener('playbackStatusUpdate', (status) => report(status));
    return () => listening.remove();
  }, [player]);
  useEffect(() => void player.replace({ uri }), [player, uri, turn]);
  useEffect(() => void (paused ? player.pause() : player.play()), [player, uri, turn, paused]);
  return null;
}
