import { detailsOf, Refusal, type StoreLinks } from '@sesafar/contract';
import { APP_VERSION } from '@sesafar/rules';
import type { StoreApi } from 'zustand';
import type { ServerLink } from '@/platform/types/server-link';

/** Has `stores` while the server refuses this version. It is not saved, so with no network the whole app opens as ever. */
export type Outdated = StoreApi<{ stores?: StoreLinks }>;

/** Names the app's version in each call, and notes when the server finds it too old. */
export function withAppVersion(link: ServerLink, outdated: Outdated): ServerLink {
  function noteRefusal(error: unknown): never {
    const details = detailsOf(error, 'app_outdated');
    if (details) outdated.setState(details);
    throw error;
  }

  return {
    ...link,
    request: (name, input, options) =>
      link.request(name, input, { ...options, appVersion: APP_VERSION }).catch(noteRefusal),
    async upload(file, options) {
      // A queue keeps trying, and would send the whole file over roaming data each time.
      if (outdated.getState().stores) throw new Refusal('app_outdated');
      return link.upload(file, { ...options, appVersion: APP_VERSION }).catch(noteRefusal);
    },
  };
}
