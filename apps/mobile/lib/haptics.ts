import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** For hands that count or turn while the eyes are elsewhere. */
export const haptics = {
  tick: (): void => void impactAsync(ImpactFeedbackStyle.Medium),
  done: (): void => void notificationAsync(NotificationFeedbackType.Success),
};
