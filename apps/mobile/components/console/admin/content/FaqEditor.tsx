import type { FaqEntry } from '@sesafar/contract';
import { faqTopics } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Loaded, Section } from '@/components/ui';
import { useFaq } from '@/hooks/support/use-faq';
import { ContentPage } from './ContentPage';
import { FaqEntryRow } from './FaqEntryRow';
import { FaqEntrySheet } from './FaqEntrySheet';

export function FaqEditor(): ReactElement {
  const { t } = useTranslation(['faq', 'help']);
  const faq = useFaq();
  const [editing, setEditing] = useState<{ entry?: FaqEntry }>();
  const add = { label: t('add'), icon: 'add', onPress: () => setEditing({}) } as const;

  function topicsOf(items: FaqEntry[]): ReactElement[] {
    return faqTopics
      .filter((topic) => items.some((entry) => entry.topic === topic))
      .map((topic) => (
        <Section key={topic} title={t(`help:topics.${topic}`)}>
          <CardList>
            {items
              .filter((entry) => entry.topic === topic)
              .map((entry, index) => (
                <FaqEntryRow key={entry.id} entry={entry} first={index === 0} onEdit={() => setEditing({ entry })} />
              ))}
          </CardList>
        </Section>
      ));
  }

  return (
    <ContentPage title={t('title')} query={faq} action={add}>
      <Loaded query={faq}>
        {({ items }) =>
          items.length > 0 ? (
            topicsOf(items)
          ) : (
            <EmptyState icon="help" title={t('empty.title')} body={t('empty.body')} action={add} />
          )
        }
      </Loaded>
      {editing && <FaqEntrySheet {...editing} onClose={() => setEditing(undefined)} />}
    </ContentPage>
  );
}
