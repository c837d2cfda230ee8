import type { ReactElement } from 'react';
import { NotificationBell } from '@/components/account/notifications/NotificationBell';
import { Page, type PageProps } from '@/components/ui';

/** The page of a tab. Whatever every tab's header shows belongs here. */
export function TabPage(props: Omit<PageProps, 'back' | 'left'>): ReactElement {
  return <Page width="wide" {...props} left={<NotificationBell />} />;
}
