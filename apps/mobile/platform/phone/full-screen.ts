import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { setStatusBarHidden } from 'expo-status-bar';
import { BackHandler } from 'react-native';
import type { TakeFullScreen } from '../types/video';

// A tablet that shares its screen refuses to turn, and the video then fills the window as it stands.
const turn = (lock: OrientationLock): void => void lockAsync(lock).catch(() => undefined);

export const takeFullScreen: TakeFullScreen = (onBack) => {
  turn(OrientationLock.LANDSCAPE);
  setStatusBarHidden(true);
  const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => {
    backButton.remove();
    setStatusBarHidden(false);
    // Unlocking would follow a phone that is still held sideways.
    turn(OrientationLock.PORTRAIT_UP);
  };
};
