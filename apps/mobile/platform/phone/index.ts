// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { AppServices } from '@/contexts/services';
import { createServerLink } from '../server-link';
import { writeCalendar } from './calendar';
import { compass } from './compass';
import { DatePicker } from './DatePicker';
import { filePicker, readFile } from './file-picker';
import { takeFullScreen } from './full-screen';
import { HotelMap } from './HotelMap';
import { createLocator } from './locator';
import { Motion } from './Motion';
import { network } from './network';
import { paymentPage } from './payment-page';
import { PdfView } from './PdfView';
import { privateFiles, saveFile } from './private-files';
import { createShareText } from './share-text';
import { softKeyboard } from './soft-keyboard';
import { Sound } from './Sound';
import { tokenStore } from './token-store';
import { VideoFrame } from './VideoFrame';

/** All but `reminders`, which an entry adds, because Expo Go on Android cannot load their library. */
export function phoneServices(apiUrl: string): AppServices {
  const mapsKey: unknown =
    Platform.OS === 'ios' ? process.env.EXPO_PUBLIC_MAPS_IOS_KEY : process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY;
  return {
    apiUrl,
    serverLink: createServerLink(apiUrl, readFile),
    tokenStore,
    network,
    filePicker,
    paymentPage,
    privateFiles,
    saveFile,
    shareText: createShareText(apiUrl),
    locator: createLocator(),
    softKeyboard,
    // As a plain link, a page on the server's own site would lead back into the app.
    openPage: openBrowserAsync,
    compass,
    writeCalendar,
    DatePicker,
    Motion,
    PdfView,
    Sound,
    VideoFrame,
    takeFullScreen,
    // Google's map crashes the app when it has no key.
    HotelMap: mapsKey ? HotelMap : undefined,
  };
}
