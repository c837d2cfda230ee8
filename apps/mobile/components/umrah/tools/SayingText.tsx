import type { Saying } from '@sesafar/companion';
import type { ReactElement } from 'react';
import { ArabicText, Column, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

export function SayingText({ saying: { arabic, reading, meaning } }: { saying: Saying }): ReactElement {
  const language = useLanguage();
  return (
    <Column gap="xxs" paddingY="md">
      <ArabicText align="center">{arabic}</ArabicText>
      <Text variant="small" tone="muted" align="center">
        {reading[language]}
      </Text>
      <Text strong align="center">
        {meaning[language]}
      </Text>
    </Column>
  );
}
