import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, CardList, ListRow, ProgressBar, Segments, Shortcut, Tag } from '@/components/ui';
import { NumberBadge } from '@/components/umrah/NumberBadge';
import { TwoPanes } from '@/components/umrah/TwoPanes';
import type { Iqra } from '@/hooks/use-iqra';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { useLocalPrefs } from '@/stores/local-prefs';

/** Every level is open, because many adults come knowing some of it. */
export function Levels({ iqra: { levels, lessons } }: { iqra: Iqra }): ReactElement | null {
  const { t } = useTranslation('iqra');
  const language = useLanguage();
  const reached = useLocalPrefs((prefs) => prefs.iqraLevel);
  const passed = useLocalPrefs((prefs) => prefs.passedLessons);
  const [chosen, choose] = useState<number>();
  const shown = levels[(chosen ?? reached) - 1];
  if (!shown) return null;

  const due = lessons.find(({ id, level }) => level >= reached && !passed.includes(id));
  const count = { done: shown.lessons.filter(({ id }) => passed.includes(id)).length, total: shown.lessons.length };
  return (
    <TwoPanes
      lead={
        <>
          {due && (
            <Shortcut
              icon="school"
              title={t(passed.length > 0 ? 'resume' : 'start')}
              subtitle={dotted(t('level', { level: due.level }), due.title[language])}
              onPress={() => router.push(`/iqra/${due.id}`)}
            />
          )}
          <Segments
            label={t('levels')}
            options={levels.map(({ level }) => ({ value: level, label: String(level) }))}
            value={shown.level}
            onChange={choose}
          />
          <Banner
            eyebrow={t('level', { level: shown.level })}
            title={shown.title[language]}
            body={t('progress', count)}
          >
            <ProgressBar label={t('progress', count)} fraction={count.done / count.total} />
          </Banner>
        </>
      }
    >
      <CardList>
        {shown.lessons.map(({ id, number, title }) => (
          <ListRow
            key={id}
            leading={<NumberBadge number={number} done={passed.includes(id)} />}
            title={title[language]}
            trailing={passed.includes(id) && <Tag tone="good" label={t('passed')} />}
            onPress={() => router.push(`/iqra/${id}`)}
          />
        ))}
      </CardList>
    </TwoPanes>
  );
}
