import type { Drill, Question } from '@sesafar/companion';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Notice, ProgressSteps, Sheet, Text } from '@/components/ui';
import { type OpenLesson, passLesson } from '@/hooks/umrah/use-iqra';
import { useLanguage } from '@/hooks/use-language';
import { DrillText } from './Drills';

const SLIPS_ALLOWED = 1;

interface AskProps {
  question: Question;
  answer?: Drill;
  onAnswer: (choice: Drill) => void;
}

function Ask({ question: { drill, choices }, answer, onAnswer }: AskProps): ReactElement {
  const { t } = useTranslation('iqra');
  const language = useLanguage();
  return (
    <>
      <Card variant="cream" gap="none">
        <Text variant="small" align="center">
          {t('check.ask')}
        </Text>
        <DrillText drill={drill} />
      </Card>
      {choices.map((choice) => (
        <Button
          key={choice.arabic}
          label={choice.reading[language]}
          variant="outline"
          {...(answer === choice && { variant: 'dangerOutline', icon: 'close' })}
          {...(answer && choice === drill && { variant: 'primary', icon: 'checkmark' })}
          onPress={() => !answer && onAnswer(choice)}
        />
      ))}
      {answer === drill && <Notice tone="good" title={t('check.right')} />}
      {answer && answer !== drill && (
        <Notice tone="wrong" title={t('check.wrong', { reading: drill.reading[language] })} />
      )}
    </>
  );
}

export function SelfCheck({ open, onClose }: { open: OpenLesson; onClose: () => void }): ReactElement {
  const { t } = useTranslation('iqra');
  const [questions] = useState(() => open.selfCheck(open.drills));
  const [answers, setAnswers] = useState<Drill[]>([]);
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const total = questions.length;
  const right = questions.filter(({ drill }, place) => answers[place] === drill).length;
  const passed = right >= total - SLIPS_ALLOWED;

  if (question) {
    const title = t('check.title', { number: index + 1, total });
    const goOn = (): void => {
      if (index === total - 1 && passed) passLesson(open);
      setIndex(index + 1);
    };
    return (
      <Sheet
        visible
        tall
        title={title}
        onClose={onClose}
        footer={<Button label={t('check.next')} disabled={!answers[index]} onPress={goOn} />}
      >
        <ProgressSteps label={title} done={answers.length} total={total} />
        <Ask question={question} answer={answers[index]} onAnswer={(choice) => setAnswers([...answers, choice])} />
      </Sheet>
    );
  }

  const leave = (): void => {
    onClose();
    if (passed && open.next) router.replace(`/iqra/${open.next.id}`);
    else if (passed) router.dismissTo('/umrah/quran');
  };
  const onward = open.next ? 'check.nextLesson' : 'check.openQuran';
  return (
    <Sheet
      visible
      title={t('check.start')}
      onClose={onClose}
      footer={<Button label={t(passed ? onward : 'check.practise')} onPress={leave} />}
    >
      <EmptyState
        icon={passed ? 'ribbon' : 'refresh'}
        title={t(passed ? 'check.passed' : 'check.failed')}
        body={t('check.score', { right, total })}
      />
    </Sheet>
  );
}
