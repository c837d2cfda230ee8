import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, type PageProps, SideMenu } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { destinations } from './destinations';
import { useAccountMenu } from './use-account-menu';

/** These have no menu of their own, so Back must lead here. The rest take each other's place. */
const elsewhere: Href[] = [destinations.reading.href, destinations.partner.href, destinations.about.href];

function AccountSidebar(): ReactElement {
  const { t } = useTranslation('dashboard');
  const items = useAccountMenu((href) => (elsewhere.includes(href) ? router.push(href) : router.replace(href)));
  return <SideMenu label={t('title')} items={items} />;
}

/** A page that the Dashboard leads to. On a desk, the Dashboard's menu stays beside it. */
export function AccountPage(props: Omit<PageProps, 'sidebar'>): ReactElement {
  return <Page back="/dashboard" {...props} sidebar={useUser() && <AccountSidebar />} />;
}
