import type { ArticleCard } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text } from '@/components/ui';
import { formatPastDay } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { ArticleCover, COVER_SHAPE } from './ArticleCover';
import { LanguageTag } from './LanguageTag';

interface CardProps {
  article: ArticleCard;
}

const open = ({ id }: ArticleCard): void => router.push(`/articles/${id}`);

function Byline({
  article: { kind, publishedAt, readingMinutes },
  brief,
}: CardProps & { brief?: boolean }): ReactElement {
  const { t } = useTranslation('articles');
  return (
    <Text variant="caption" tone="muted">
      {dotted(
        t(`kinds.${kind}`),
        !brief && publishedAt && formatPastDay(publishedAt),
        t('readingTime', { minutes: readingMinutes }),
      )}
    </Text>
  );
}

interface ArticleRowProps extends CardProps {
  /** Without the date, for a narrow card. */
  brief?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function ArticleRow({ article, brief, onPress = () => open(article), children }: ArticleRowProps): ReactElement {
  return (
    <Card fill padding="sm" onPress={onPress}>
      <Row grow gap="md">
        <ArticleCover article={article} size={sizes.thumbnail} />
        <Column grow gap="xs" align="start">
          <Text variant="label">{article.title}</Text>
          <Byline article={article} brief={brief} />
          <LanguageTag language={article.language} />
          {children}
        </Column>
      </Row>
    </Card>
  );
}

export function ArticleTile({ article }: CardProps): ReactElement {
  return (
    <Card fill variant="outlined" padding="none" gap="none" onPress={() => open(article)}>
      <ArticleCover article={article} aspectRatio={COVER_SHAPE} radius="none" />
      <Column padding="md" gap="xs">
        <Byline article={article} />
        <Text variant="heading">{article.title}</Text>
        {article.summary ? (
          <Text variant="small" tone="muted">
            {article.summary}
          </Text>
        ) : null}
        <LanguageTag language={article.language} />
      </Column>
    </Card>
  );
}
