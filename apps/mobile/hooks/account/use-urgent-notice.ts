import type { AppNotification } from '@sesafar/contract';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useApi } from '@/hooks/use-api';
import { useSocketEvent } from '@/hooks/use-socket';
import { accountIdOf, useSession } from '@/stores/session';
import { lowerNotices, raiseNotice, useUrgentNotices } from '@/stores/urgent-notices';

/** These show every new notice or order by themselves, and a checkout is about to show its own result. */
const ALREADY_TELLING = /^\/(notifications|checkout|partner|admin)(\/|$)/;

function isInView({ target }: AppNotification, pathname: string): boolean {
  const [page = ''] = target.split('?');
  return (
    pathname === page ||
    pathname.startsWith(`${page}/`) ||
    (ALREADY_TELLING.test(pathname) && !page.startsWith('/groups'))
  );
}

/** The newest urgent notification that the socket has announced, and that the open screen does not show anyway. */
export function useUrgentNotice(): AppNotification | undefined {
  const api = useApi();
  const pathname = usePathname();
  const accountId = useSession(accountIdOf);
  const waiting = useUrgentNotices((notices) => notices.waiting);

  useSocketEvent('notice:urgent', ({ target }) => {
    api.listNotifications({}).then(
      ({ items }) => {
        const notice = items.find((each) => each.target === target);
        if (notice && !notice.read) raiseNotice(notice);
      },
      // It is still in the list, and the bell counts it.
      () => undefined,
    );
  });

  useEffect(
    () => lowerNotices((notice) => notice.userId !== accountId || isInView(notice, pathname)),
    [waiting, accountId, pathname],
  );
  return waiting.find((notice) => notice.userId === accountId && !isInView(notice, pathname));
}
