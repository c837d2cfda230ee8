import { FIX_GOOD_FOR_MS, FIX_WITHIN_MS, type Locator } from '../types/locator';

const position: Locator['position'] = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { enableHighAccuracy: true, maximumAge: FIX_GOOD_FOR_MS, timeout: FIX_WITHIN_MS },
    ),
  );

// Safari goes on answering "prompt" after the user has replied.
let reply: 'granted' | 'denied' | undefined;

export const locator: Locator = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? (reply ?? 'unasked') : state;
  },
  // A browser asks only when a position is wanted.
  async askPermission() {
    reply = await position().then(
      () => 'granted' as const,
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
    return reply;
  },
  position,
};
