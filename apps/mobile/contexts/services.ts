import type { ApiClient } from '@sesafar/contract';
import { createContext, use, type ComponentType } from 'react';
import type { WriteCalendar } from '@/platform/types/calendar';
import type { Compass } from '@/platform/types/compass';
import type { DatePickerProps } from '@/platform/types/date-picker';
import type { FilePicker } from '@/platform/types/file-picker';
import type { HotelMapProps } from '@/platform/types/hotel-map';
import type { SoftKeyboard, WatchKeys } from '@/platform/types/keyboard';
import type { Locator } from '@/platform/types/locator';
import type { MotionProps } from '@/platform/types/motion';
import type { Network } from '@/platform/types/network';
import type { NotificationChannel } from '@/platform/types/notification-channel';
import type { PaymentPage } from '@/platform/types/payment-page';
import type { PdfViewProps, PrivateFiles, SaveFile } from '@/platform/types/private-files';
import type { Reminders } from '@/platform/types/reminders';
import type { ServerLink } from '@/platform/types/server-link';
import type { ShareText } from '@/platform/types/share-text';
import type { SoundProps } from '@/platform/types/sound';
import type { TokenStore } from '@/platform/types/token-store';
import type { TakeFullScreen, VideoFrameProps } from '@/platform/types/video';

/** Everything that differs between a phone, a browser and a test. The entry point hands it in. */
export interface AppServices {
  apiUrl: string;
  serverLink: ServerLink;
  tokenStore: TokenStore;
  network: Network;
  filePicker: FilePicker;
  paymentPage: PaymentPage;
  privateFiles: PrivateFiles;
  saveFile: SaveFile;
  shareText: ShareText;
  /** Shows a web page and leaves the app as it is. */
  openPage: (url: string) => Promise<unknown>;
  locator: Locator;
  softKeyboard: SoftKeyboard;
  /** Only on a phone. */
  compass?: Compass;
  /** Only on a phone. */
  reminders?: Reminders;
  /** Only on a phone. */
  writeCalendar?: WriteCalendar;
  /** Only in a browser. */
  watchKeys?: WatchKeys;
  DatePicker: ComponentType<DatePickerProps>;
  Motion: ComponentType<MotionProps>;
  PdfView: ComponentType<PdfViewProps>;
  Sound: ComponentType<SoundProps>;
  VideoFrame: ComponentType<VideoFrameProps>;
  takeFullScreen: TakeFullScreen;
  /** Only on a phone whose build has a Google Maps key. */
  HotelMap?: ComponentType<HotelMapProps>;
  /** Called once for each signed-in account. */
  createNotificationChannel?: (api: ApiClient) => NotificationChannel;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs an AppRoot above it');
  return services;
}
