import { space } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ArabicText,
  Banner,
  Card,
  CardList,
  Column,
  ListRow,
  ProgressBar,
  Row,
  Segments,
  Shortcut,
  Tag,
  Text,
  TwoPanes,
  useLargeText,
  useWide,
} from '@/components/ui';
import { NumberBadge } from '@/components/umrah/NumberBadge';
import type { Iqra } from '@/hooks/umrah/use-iqra';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { useLocalPrefs } from '@/stores/local-prefs';

const SAMPLE_ZOOM = 0.75;

interface LevelChoice {
  levels: Iqra['levels'];
  shown: Iqra['levels'][number];
  onChoose: (level: number) => void;
}

/** All six with their progress on a desk. A phone has room for their numbers, and the chosen one. */
function LevelPicker({ levels, shown, onChoose }: LevelChoice): ReactElement {
  const { t } = useTranslation('iqra');
  const language = useLanguage();
  const passed = useLocalPrefs((prefs) => prefs.passedLessons);

  function progressOf({ lessons }: LevelChoice['shown']): { label: string; fraction: number } {
    const done = lessons.filter(({ id }) => passed.includes(id)).length;
    return { label: t('progress', { done, total: lessons.length }), fraction: done / lessons.length };
  }

  if (useWide()) {
    return (
      <Column gap="sm">
        {levels.map((each) => (
          <Card
            key={each.level}
            variant={each === shown ? 'chosen' : 'hairline'}
            aria-current={each === shown}
            onPress={() => onChoose(each.level)}
          >
            <Row wrap justify="between">
              <Text strong>{dotted(t('level', { level: each.level }), each.title[language])}</Text>
              <Text variant="caption" tone="muted">
                {progressOf(each).label}
              </Text>
            </Row>
            <ProgressBar {...progressOf(each)} />
          </Card>
        ))}
      </Column>
    );
  }
  return (
    <>
      <Segments
        label={t('levels')}
        options={levels.map(({ level }) => ({ value: level, label: String(level) }))}
        value={shown.level}
        onChange={onChoose}
      />
      <Banner eyebrow={t('level', { level: shown.level })} title={shown.title[language]} body={progressOf(shown).label}>
        <ProgressBar {...progressOf(shown)} />
      </Banner>
    </>
  );
}

/** Every level is open, because many adults come knowing some of it. */
export function Levels({ iqra: { levels, lessons } }: { iqra: Iqra }): ReactElement | null {
  const { t } = useTranslation('iqra');
  const language = useLanguage();
  const roomy = !useLargeText();
  const reached = useLocalPrefs((prefs) => prefs.iqraLevel);
  const passed = useLocalPrefs((prefs) => prefs.passedLessons);
  const left = useLocalPrefs((prefs) => lessons.find(({ id }) => id === prefs.iqraLesson));
  const [chosen, choose] = useState<number>();
  const shown = levels[(chosen ?? reached) - 1];
  if (!shown) return null;

  const due = left ?? lessons.find(({ id, level }) => level >= reached && !passed.includes(id));
  return (
    <TwoPanes
      lead={
        <>
          {due && (
            <Shortcut
              icon="school"
              title={t(left || passed.length > 0 ? 'resume' : 'start')}
              subtitle={dotted(t('lesson', { level: due.level, number: due.number }), due.title[language])}
              onPress={() => router.push(`/iqra/${due.id}`)}
            />
          )}
          <LevelPicker levels={levels} shown={shown} onChoose={choose} />
        </>
      }
    >
      <CardList>
        {shown.lessons.map(({ id, number, title, sample }) => (
          <ListRow
            key={id}
            leading={<NumberBadge number={number} done={passed.includes(id)} />}
            title={title[language]}
            subtitle={passed.includes(id) && <Tag tone="good" label={t('passed')} />}
            trailing={
              roomy && sample ? (
                <ArabicText zoom={SAMPLE_ZOOM} aria-hidden style={styles.sample}>
                  {sample}
                </ArabicText>
              ) : null
            }
            onPress={() => router.push(`/iqra/${id}`)}
          />
        ))}
      </CardList>
    </TwoPanes>
  );
}

// Arabic's tall line brings its own padding.
const styles = StyleSheet.create({ sample: { marginVertical: -space.sm } });
