import type { Advice } from '@sesafar/companion';
import type { ReactElement } from 'react';
import { CardList, ListRow, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

export function AdviceList({ advice }: { advice: Advice[] }): ReactElement {
  const language = useLanguage();
  return (
    <CardList>
      {advice.map(({ icon, title, body }) => (
        <ListRow
          key={title.en}
          icon={icon}
          title={title[language]}
          subtitle={<Text variant="small">{body[language]}</Text>}
        />
      ))}
    </CardList>
  );
}
