import type { FaqEntry } from '@sesafar/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Section } from '@/components/ui';
import { createFaqSearch } from '@/lib/faq-search';
import { FaqRow } from './FaqRow';

export function FaqResults({ entries, typed }: { entries: readonly FaqEntry[]; typed: string }): ReactElement {
  const { t } = useTranslation('help');
  const matches = useMemo(() => createFaqSearch(entries), [entries])(typed);
  if (matches.length === 0) return <EmptyState icon="search" title={t('noAnswer.title')} body={t('noAnswer.body')} />;
  return (
    <Section title={t('answers', { count: matches.length })}>
      <CardList>
        {matches.map((entry, rank) => (
          <FaqRow key={entry.id} entry={entry} startsOpen={rank === 0} />
        ))}
      </CardList>
    </Section>
  );
}
