import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Offers Android's back button to the screen in front. `take` answers whether it dealt with the press. */
export function useBackButton(take: () => boolean): void {
  const listening = useIsFocused() && Platform.OS === 'android';
  const onPress = useEffectEvent(take);
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onPress());
    return () => subscription.remove();
  }, [listening]);
}
