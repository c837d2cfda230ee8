import type { Article } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Section } from '@/components/ui';
import { useArticles } from '@/hooks/browse/use-articles';
import { ArticleRow } from './ArticleCards';

const SHOWN = 3;

export function ReadNext({ after }: { after: Article }): ReactElement | null {
  const { t } = useTranslation('articles');
  const others = useArticles(after.kind).data?.items.filter(({ id }) => id !== after.id);
  if (!others?.length) return null;
  return (
    <>
      <Divider />
      <Section title={t('more')}>
        {others.slice(0, SHOWN).map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </Section>
    </>
  );
}
