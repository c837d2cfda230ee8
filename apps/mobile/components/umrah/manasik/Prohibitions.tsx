import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList, IconText, ListRow, Notice, Section, Sheet, Text } from '@/components/ui';
import type { OpenStep } from '@/hooks/umrah/use-manasik';
import { useLanguage } from '@/hooks/use-language';

/** In full on the step that teaches them, and one tap away for as long as they hold. */
export function Prohibitions({ step, prohibitions }: OpenStep): ReactElement | null {
  const { t } = useTranslation('manasik', { keyPrefix: 'prohibitions' });
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  if (!step.inIhram) return null;

  const list = (
    <>
      {prohibitions.map(({ who, things }) => (
        <Card key={who}>
          <Text strong>{t(who)}</Text>
          {things.map((thing) => (
            <IconText key={thing.en} icon="close-circle" iconTone="wrong" variant="body" tone="plain">
              {thing[language]}
            </IconText>
          ))}
        </Card>
      ))}
      <Notice body={t('broken')} />
    </>
  );
  if (step.id === 'talbiyah')
    return (
      <Section title={t('title')} hint={t('hint')}>
        {list}
      </Section>
    );
  return (
    <>
      <CardList>
        <ListRow icon="ban" tone="wrong" title={t('title')} subtitle={t('hint')} onPress={() => setOpen(true)} />
      </CardList>
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        {list}
      </Sheet>
    </>
  );
}
