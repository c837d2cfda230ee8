import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPage } from '@/components/content/ContentPage';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { ReferencePriceSheet } from '@/components/content/ReferencePriceSheet';
import { Grid, IconTile } from '@/components/ui';
import { useOperatorSettings } from '@/hooks/use-content';
import { useEmergencyNumbers, useExchangeRates } from '@/hooks/use-travel-facts';
import { useVideos } from '@/hooks/use-videos';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';

const opening = (section: string) => (): void => router.push(`/admin/content/${section}`);

function Content(): ReactElement {
  const { t } = useTranslation(['content', 'faq', 'emergency']);
  const settings = useOperatorSettings();
  const videos = useVideos().data?.items;
  const numbers = useEmergencyNumbers().data?.items;
  const rates = useExchangeRates().data?.items;
  const [pricing, setPricing] = useState(false);
  const rate = rates?.[0];
  return (
    <ContentPage title={t('title')} back="/admin" query={settings}>
      <Grid maxColumns={3}>
        <IconTile
          icon="newspaper"
          title={t('articles.title')}
          subtitle={t('articles.summary')}
          onPress={opening('articles')}
        />
        <IconTile
          icon="videocam"
          title={t('videos.title')}
          subtitle={videos && t('videos.count', { count: videos.length })}
          onPress={opening('videos')}
        />
        <IconTile icon="help-circle" title={t('faq:title')} subtitle={t('faqSummary')} onPress={opening('faq')} />
        <IconTile
          icon="call"
          title={t('emergency:numbers')}
          subtitle={numbers && t('numbers.count', { count: numbers.length })}
          onPress={opening('numbers')}
        />
        <IconTile
          icon="swap-horizontal"
          title={t('rates.title')}
          subtitle={rate ? dotted(formatRupiah(rate.idrPerSar), formatDay(rate.date)) : rates && t('rates.none')}
          onPress={opening('rates')}
        />
        <IconTile
          icon="pricetag"
          title={t('price.title')}
          subtitle={settings.data && formatRupiah(settings.data.referencePriceIdr)}
          onPress={() => setPricing(true)}
        />
      </Grid>
      {pricing && <ReferencePriceSheet settings={settings.data} onClose={() => setPricing(false)} />}
    </ContentPage>
  );
}

export default function ContentScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Content />
    </RequireAccount>
  );
}
