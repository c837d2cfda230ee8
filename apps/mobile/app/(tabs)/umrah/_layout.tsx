import { router, Slot, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/TabPage';
import { ChoiceChips, IconButton } from '@/components/ui';

const tabs = [
  { name: 'prayer', href: '/umrah' },
  { name: 'qibla', href: '/umrah/qibla' },
  { name: 'quran', href: '/umrah/quran' },
  { name: 'iqra', href: '/umrah/iqra' },
  { name: 'manasik', href: '/umrah/manasik' },
  { name: 'health', href: '/umrah/health' },
  { name: 'tools', href: '/umrah/tools' },
  { name: 'videos', href: '/umrah/videos' },
] as const;

/** Only the open tab is mounted, so leaving one stops its compass or its sound. Each tab scrolls by itself. */
export default function UmrahLayout(): ReactElement {
  const { t } = useTranslation(['umrah', 'prayer']);
  const pathname = usePathname();
  // The path is that of whichever screen is on top, and the hub stays mounted under others.
  const [open, setOpen] = useState(pathname);
  if (pathname !== open && tabs.some(({ href }) => href === pathname)) setOpen(pathname);

  return (
    <TabPage
      worksOffline
      scroll={false}
      title={t('title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('prayer:settings')}
          onPress={() => router.push('/prayer/settings')}
        />
      }
      band={
        <ChoiceChips<string>
          label={t('title')}
          options={tabs.map(({ name, href }) => ({ value: href, label: t(`tabs.${name}`) }))}
          value={open}
          onChange={(href) => router.replace(href)}
        />
      }
    >
      <Slot />
    </TabPage>
  );
}
