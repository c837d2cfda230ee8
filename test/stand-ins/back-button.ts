import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Gives a press that goes round as on Android: the newest listener first, until one takes it. */
export function fitBackButton(): () => Promise<void> {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async () => {
    act(() => void [...listeners].reverse().some((listener) => listener()));
    await act(() => jest.advanceTimersByTimeAsync(0));
  };
}
