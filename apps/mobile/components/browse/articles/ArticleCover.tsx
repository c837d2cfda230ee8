import { type ArticleCard, type PictureSize, routePath } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { art } from '@/assets/art';
import { Picture, type PictureProps } from '@/components/ui';
import { useApiUrl } from '@/hooks/use-api-url';

export const COVER_SHAPE = 16 / 9;

const kindArt = { article: art.kaabaDay, news: art.skylineDusk, experience: art.nabawiDusk };

interface ArticleCoverProps extends Omit<PictureProps, 'source' | 'placeholder'> {
  article: Pick<ArticleCard, 'id' | 'kind' | 'coverKey' | 'placeholder'>;
  quality?: PictureSize;
}

/** The cover, or its kind's illustration when there is none or it cannot be fetched. */
export function ArticleCover({
  article: { id, kind, coverKey: key, placeholder },
  quality = 'card',
  ...picture
}: ArticleCoverProps): ReactElement {
  const apiUrl = useApiUrl();
  const [failedKey, setFailedKey] = useState<string>();
  if (!key || key === failedKey) return <Picture {...picture} source={kindArt[kind]} />;
  return (
    <Picture
      {...picture}
      source={apiUrl(routePath('getArticleCover', { id, key, size: quality }))}
      placeholder={placeholder ? { thumbhash: placeholder } : undefined}
      recyclingKey={key}
      onError={() => setFailedKey(key)}
    />
  );
}
