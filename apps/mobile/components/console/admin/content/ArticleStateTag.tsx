import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { serverNow } from '@/lib/server-clock';

const tones = { draft: 'neutral', scheduled: 'waiting', published: 'good' } as const;

export function ArticleStateTag({ publishedAt }: { publishedAt: string | null }): ReactElement {
  const { t } = useTranslation('content');
  const dated = publishedAt && Date.parse(publishedAt) > serverNow() ? 'scheduled' : 'published';
  const state = publishedAt ? dated : 'draft';
  return <Tag label={t(`articles.states.${state}`)} tone={tones[state]} />;
}
