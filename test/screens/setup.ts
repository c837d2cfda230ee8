import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreDevice } from '@/lib/device-storage';
import { resetSpeaker } from '../stand-ins/audio';
import { exactAlarms, resetNotifications } from '../stand-ins/notifications';
import { keychain } from '../stand-ins/secure-store';
import { resetSensors } from '../stand-ins/sensors';

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('expo-audio', () => jest.requireActual<{ audio: object }>('../stand-ins/audio').audio);
jest.mock('expo-location', () => jest.requireActual<{ location: object }>('../stand-ins/sensors').location);
jest.mock('expo-sensors', () => jest.requireActual<{ motion: object }>('../stand-ins/sensors').motion);
jest.mock(
  'expo-notifications',
  () => jest.requireActual<{ notifications: object }>('../stand-ins/notifications').notifications,
);
jest.mock('expo-localization', () => {
  const { sensors } = jest.requireActual<typeof import('../stand-ins/sensors')>('../stand-ins/sensors');
  return { ...jest.requireActual<object>('expo-localization'), getCalendars: () => [{ timeZone: sensors.timeZone }] };
});
jest.mock('expo-secure-store', () => jest.requireActual<object>('../stand-ins/secure-store'));
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual<object>('../stand-ins/date-time-picker'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)) }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Nothing has a size here, and FlashList would keep drawing rows until it had filled the screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(120),
  };
});

Object.assign(globalThis.expo, { modules: { ...globalThis.expo.modules, ExactAlarms: exactAlarms } });

// Every test starts on a fresh install.
beforeEach(async () => {
  resetSensors();
  resetSpeaker();
  resetNotifications();
  keychain.clear();
  await AsyncStorage.clear();
  await restoreDevice();
});
