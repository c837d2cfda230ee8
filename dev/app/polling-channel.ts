import type { ApiClient } from '@sesafar/contract';
import type { NotificationChannel } from '@/platform/types/notification-channel';

const POLL_MS = 5000;

/** Stands in for a push service: it asks `GET /notifications`, and raises what is new since it last asked. */
export function createPollingChannel(api: ApiClient): NotificationChannel {
  return {
    register: () => Promise.resolve(true),

    onMessage(listener) {
      const polling = new AbortController();
      let knownIds: Set<string> | undefined;

      async function poll(): Promise<void> {
        const page = await api.listNotifications({}, { signal: polling.signal }).catch(() => undefined);
        if (!page) return;
        const arrived = page.items.filter(({ id, read }) => !read && knownIds?.has(id) === false);
        knownIds = new Set(page.items.map(({ id }) => id));
        for (const notification of arrived.reverse()) listener(notification);
      }

      void poll();
      const timer = setInterval(() => void poll(), POLL_MS);
      return () => {
        clearInterval(timer);
        polling.abort();
      };
    },
  };
}
