import type { Article } from '@sesafar/contract';
import { readingMinutes } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, Column, Divider, Row, SkeletonText, Tag, Text } from '@/components/ui';
import { useBundled } from '@/hooks/use-bundled';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { LanguageTag } from './LanguageTag';

type Shown = Pick<Article, 'kind' | 'title' | 'body'> & Partial<Pick<Article, 'language' | 'summary' | 'publishedAt'>>;

/** All of an article under its cover, for its reader and for its editor's preview. */
export function ArticleText({
  article: { kind, language, title, summary, body, publishedAt },
}: {
  article: Shown;
}): ReactElement {
  const { t } = useTranslation('articles');
  const renderer = useBundled(['markdown'], () => import('./markdown/Blocks'));
  return (
    <Column role="article">
      <Row wrap>
        <Tag label={t(`kinds.${kind}`)} tone="solid" />
        <LanguageTag language={language} />
        <Text variant="small" tone="muted">
          {dotted(publishedAt && formatDate(publishedAt), t('readingTime', { minutes: readingMinutes(body) }))}
        </Text>
      </Row>
      {title ? (
        <Text variant="title" level={2}>
          {title}
        </Text>
      ) : null}
      {summary ? <Text tone="muted">{summary}</Text> : null}
      <Divider />
      <Bundled query={renderer} skeleton={<SkeletonText lines={8} />}>
        {({ MarkdownBlocks }) => <MarkdownBlocks source={body} />}
      </Bundled>
    </Column>
  );
}
