import type { ReactElement } from 'react';
import { useAdminSections } from '@/components/admin/use-admin-sections';
import { ConsolePage, type ConsolePageProps } from '@/components/console/ConsolePage';

export function ContentPage(page: Omit<ConsolePageProps, 'sections'>): ReactElement {
  return <ConsolePage back="/admin/content" {...page} sections={useAdminSections()} />;
}
