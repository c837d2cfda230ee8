import type { FaqEntry } from '@sesafar/contract';
import { type FaqTopic, faqTopics } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ChoiceChips, Section, useWide } from '@/components/ui';
import { FaqRow } from './FaqRow';

export function FaqTopics({ entries }: { entries: readonly FaqEntry[] }): ReactElement | null {
  const { t } = useTranslation('help');
  const topics = faqTopics.filter((topic) => entries.some((entry) => entry.topic === topic));
  const [chosen = topics[0], choose] = useState<FaqTopic>();
  const wide = useWide();
  if (!chosen) return null;
  return (
    <Section title={t('questions')}>
      <ChoiceChips
        scroll={!wide}
        label={t('topic')}
        options={topics.map((topic) => ({ value: topic, label: t(`topics.${topic}`) }))}
        value={chosen}
        onChange={choose}
      />
      <CardList>
        {entries
          .filter(({ topic }) => topic === chosen)
          .map((entry) => (
            <FaqRow key={entry.id} entry={entry} />
          ))}
      </CardList>
    </Section>
  );
}
