import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Bundled, Button, Page, Section, Text } from '@/components/ui';
import { rememberLesson, useLesson, type OpenLesson } from '@/hooks/umrah/use-iqra';
import { useLanguage } from '@/hooks/use-language';
import { Drills } from './Drills';
import { SelfCheck } from './SelfCheck';

function LessonPage({ open }: { open: OpenLesson }): ReactElement {
  const { t } = useTranslation('iqra');
  const language = useLanguage();
  const [checking, setChecking] = useState(false);
  const { level, number, title, explanation } = open.lesson;
  useEffect(() => rememberLesson(open.lesson), [open.lesson]);
  return (
    <Page
      worksOffline
      title={t('lesson', { level, number })}
      back="/umrah/iqra"
      footer={<Button variant="featured" label={t('check.start')} onPress={() => setChecking(true)} />}
    >
      <Banner title={title[language]}>
        <Text>{explanation[language]}</Text>
      </Banner>
      <Section title={t('drills.title')} hint={t('drills.hint')}>
        <Drills drills={open.drills} />
      </Section>
      {checking && <SelfCheck open={open} onClose={() => setChecking(false)} />}
    </Page>
  );
}

export function LessonScreen(): ReactElement {
  const { t } = useTranslation('iqra');
  const { lesson } = useLocalSearchParams<{ lesson: string }>();
  return (
    <Bundled query={useLesson(lesson)} page={{ title: t('title'), back: '/umrah/iqra' }}>
      {(open) => <LessonPage key={lesson} open={open} />}
    </Bundled>
  );
}
