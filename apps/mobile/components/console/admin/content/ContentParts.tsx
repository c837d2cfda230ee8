import { formatRupiah } from '@sesafar/rules';
import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemCard } from '@/components/console/ItemCard';
import { Column, IconDisc, Scroll, useWide } from '@/components/ui';
import { useOperatorSettings } from '@/hooks/console/admin/use-content';
import { ReferencePriceSheet } from './ReferencePriceSheet';
import { useContentParts } from './use-content-parts';

export const CONTENT_HOME = '/admin/content';

export function ContentParts(): ReactElement {
  const { t } = useTranslation('content');
  const [wide, pathname] = [useWide(), usePathname()];
  const parts = useContentParts();
  const settings = useOperatorSettings().data;
  const [pricing, setPricing] = useState(false);
  const open = wide && pathname === CONTENT_HOME ? parts[0]?.href : pathname;
  return (
    <Scroll>
      <Column gap="sm">
        {parts.map(({ href, icon, title, summary }) => (
          <ItemCard
            key={href}
            title={title}
            caption={summary}
            leading={<IconDisc icon={icon} />}
            chosen={href === open}
            onPress={() => (wide ? router.replace(href) : router.push(href))}
          />
        ))}
        <ItemCard
          title={t('price.title')}
          caption={settings ? formatRupiah(settings.referencePriceIdr) : ''}
          leading={<IconDisc icon="pricetag" />}
          chosen={false}
          onPress={() => setPricing(true)}
        />
      </Column>
      {pricing && <ReferencePriceSheet settings={settings} onClose={() => setPricing(false)} />}
    </Scroll>
  );
}
