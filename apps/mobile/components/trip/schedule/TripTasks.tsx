import { tasksOf } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/components/trip/readiness/CheckRow';
import { useMend } from '@/components/trip/readiness/use-mend';
import { CardList, ListRow, Notice, Section } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';
import { isUser } from '@/lib/trip/readiness-words';

const SHOWN = 3;

export function TripTasks({ trip }: { trip: ShownTrip }): ReactElement | null {
  const { t } = useTranslation('readiness');
  const { mend, sheet } = useMend(trip);
  const { id, phase, done, total, today } = trip;
  // A night with no bed has its own warning on this page.
  const tasks = tasksOf(trip, today).filter(({ step }) => step !== 'beds');
  if (phase === 'after' || total === 0 || (tasks.length === 0 && (phase === 'during' || done < total))) return null;

  const score = t('score', { done, total });
  const onPress = (): void => router.push(`/readiness?trip=${id}`);
  return (
    <Section
      title={t(phase === 'before' ? 'beforeYouGo' : 'stillToDo')}
      action={{ label: score, accessibilityLabel: `${score}. ${t('seeAll')}`, onPress }}
    >
      {tasks.length === 0 ? (
        <Notice tone="good" body={t('complete')} />
      ) : (
        <CardList>
          {tasks.slice(0, SHOWN).map((task, index) => {
            const step = task.label ?? t(`steps.${task.step}`);
            const ofAnOrder = task.step === 'payment' || task.step === 'confirmation' || task.finding === 'ordered';
            return (
              <CheckRow
                key={index}
                title={
                  ofAnOrder || isUser(task.traveller, trip) ? step : t('stepFor', { step, name: task.traveller.name })
                }
                check={task}
                trip={trip}
                onMend={mend}
              />
            );
          })}
          {tasks.length > SHOWN && <ListRow title={t('more', { count: tasks.length - SHOWN })} onPress={onPress} />}
        </CardList>
      )}
      {sheet}
    </Section>
  );
}
