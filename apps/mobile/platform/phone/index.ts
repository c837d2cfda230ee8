import type { AppServices } from '@/contexts/services';
import { createServerLink } from '../server-link';
import { DatePicker } from './DatePicker';
import { filePicker, readFile } from './file-picker';
import { network } from './network';
import { tokenStore } from './token-store';

export function phoneServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    serverLink: createServerLink(apiUrl, readFile),
    tokenStore,
    network,
    filePicker,
    DatePicker,
  };
}
