import { Linking } from 'react-native';
import type { AppServices } from '@/contexts/services';
import { createServerLink } from '../server-link';
import { DatePicker } from './DatePicker';
import { filePicker, readFile } from './file-picker';
import { takeFullScreen } from './full-screen';
import { watchKeys } from './keyboard';
import { locator } from './locator';
import { Motion } from './Motion';
import { network } from './network';
import { paymentPage } from './payment-page';
import { PdfView } from './PdfView';
import { privateFiles, saveFile } from './private-files';
import { shareText } from './share-text';
import { softKeyboard } from './soft-keyboard';
import { Sound } from './Sound';
import { tokenStore } from './token-store';
import { VideoFrame } from './VideoFrame';

export function browserServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    serverLink: createServerLink(apiUrl, readFile),
    tokenStore,
    network,
    filePicker,
    paymentPage,
    privateFiles,
    saveFile,
    shareText,
    openPage: (url) => Linking.openURL(url),
    locator,
    softKeyboard,
    watchKeys,
    DatePicker,
    Motion,
    PdfView,
    Sound,
    VideoFrame,
    takeFullScreen,
  };
}
