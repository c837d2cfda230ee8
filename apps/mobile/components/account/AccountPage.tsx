import type { ReactElement } from 'react';
import { Page, type PageProps } from '@/components/ui';

/** A page that the Dashboard leads to. */
export function AccountPage(props: PageProps): ReactElement {
  return <Page back="/dashboard" {...props} />;
}
