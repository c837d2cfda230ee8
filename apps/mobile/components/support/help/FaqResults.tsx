import type { FaqEntry } from '@sesafar/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, CardList, EmptyState, Section } from '@/components/ui';
import { useBundled } from '@/hooks/use-bundled';
import { FaqRow } from './FaqRow';

export function FaqResults({ entries, typed }: { entries: readonly FaqEntry[]; typed: string }): ReactElement {
  const { t } = useTranslation('help');
  const engine = useBundled(['faq-search'], () => import('@/lib/support/faq-search'));
  const matches = useMemo(() => engine.data?.createFaqSearch(entries), [engine.data, entries])?.(typed) ?? [];
  return (
    <Bundled query={engine}>
      {() =>
        matches.length === 0 ? (
          <EmptyState icon="search" title={t('noAnswer.title')} body={t('noAnswer.body')} />
        ) : (
          <Section title={t('answers', { count: matches.length })}>
            <CardList>
              {matches.map((entry, rank) => (
                <FaqRow key={entry.id} entry={entry} startsOpen={rank === 0} />
              ))}
            </CardList>
          </Section>
        )
      }
    </Bundled>
  );
}
