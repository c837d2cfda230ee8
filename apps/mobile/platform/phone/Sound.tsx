import { type AudioStatus, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { SoundProps } from '../types/sound';

export function Sound({ uri, turn, paused, onProgress, onEnded, onFailed, onInterrupted }: SoundProps): null {
  // Or another app's music would come back for a moment between two ayahs.
  const player = useAudioPlayer(null, { keepAudioSessionActive: true });
  const report = useEffectEvent(({ didJustFinish, playbackState, playing, isBuffering }: AudioStatus) => {
    if (didJustFinish) onEnded();
    else if (playbackState === 'failed') onFailed();
    else if (playing && !isBuffering) onProgress();
  });
  useEffect(() => {
    // A pilgrim's phone is on silent for most of the day.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const listening = player.addListener('playbackStatusUpdate', (status) => report(status));
    return () => listening.remove();
  }, [player]);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state === 'background' && onInterrupted());
    return () => watching.remove();
  }, [onInterrupted]);
  useEffect(() => void player.replace({ uri }), [player, uri, turn]);
  useEffect(() => void (paused ? player.pause() : player.play()), [player, uri, turn, paused]);
  return null;
}
