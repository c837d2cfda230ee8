import { formatRupiah } from '@sesafar/rules';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui';
import { useArticles } from '@/hooks/browse/use-articles';
import { useFaq } from '@/hooks/support/use-faq';
import { useEmergencyNumbers, useExchangeRates } from '@/hooks/umrah/use-travel-facts';
import { useVideos } from '@/hooks/umrah/use-videos';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';

export interface ContentPart {
  href: string;
  icon: IconName;
  title: string;
  summary: string;
  /** Pilgrims have none of it yet. */
  lacking: boolean;
}

/** What the operator publishes, and how each part stands. */
export function useContentParts(): ContentPart[] {
  const { t } = useTranslation(['content', 'faq', 'emergency', 'tools']);
  const articles = useArticles().data?.items;
  const videos = useVideos().data?.items;
  const questions = useFaq().data?.items;
  const numbers = useEmergencyNumbers().data?.items;
  const rates = useExchangeRates().data?.items;
  const [article, rate] = [articles?.[0], rates?.[0]];

  const part = (
    name: string,
    icon: IconName,
    title: string,
    items: unknown[] | undefined,
    summary: string,
  ): ContentPart => ({
    href: `/admin/content/${name}`,
    icon,
    title,
    summary: items ? summary : '',
    lacking: items?.length === 0,
  });

  return [
    part(
      'articles',
      'newspaper',
      t('articles.title'),
      articles,
      article ? t('articles.latest', { title: article.title }) : t('articles.none'),
    ),
    part('videos', 'videocam', t('videos.title'), videos, t('videos.count', { count: videos?.length ?? 0 })),
    part('faq', 'help-circle', t('faq:title'), questions, t('faq:count', { count: questions?.length ?? 0 })),
    part('numbers', 'call', t('emergency:numbers'), numbers, t('numbers.count', { count: numbers?.length ?? 0 })),
    part(
      'rates',
      'swap-horizontal',
      t('rates.title'),
      rates,
      rate
        ? dotted(t('tools:currency.riyalRate', { rate: formatRupiah(rate.idrPerSar) }), formatDay(rate.date))
        : t('rates.none'),
    ),
  ];
}
