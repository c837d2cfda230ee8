import { type Ayah, type AyahRef, isSameAyah } from '@sesafar/companion';
import { space, strokes } from '@sesafar/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText, Card, IconButton, Row, Tag, Text } from '@/components/ui';
import { toggleBookmark, useTranslationLanguage } from '@/hooks/umrah/use-quran';
import { useHasRecitation } from '@/hooks/umrah/use-recitation';
import { dotted } from '@/lib/figures';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { usePlaying } from '@/stores/recitation';
import { useReadingLook, withSignsAttached } from './use-reading-look';

const SAJDAH_SIGN = '۩';

interface AyahCardProps {
  surah: number;
  ayah: Ayah;
  onPlay: (from: AyahRef) => void;
}

export const AyahCard = memo(function AyahCard({ surah, ayah, onPlay }: AyahCardProps): ReactElement {
  const { t } = useTranslation('quran');
  const here = { surah, ayah: ayah.number };
  const name = `${surah}:${ayah.number}`;
  const isFlagged = useLocalPrefs((prefs) => isSameAyah(prefs.lastQuranAyah, here));
  const isBookmarked = useLocalPrefs((prefs) => prefs.bookmarks.some((bookmark) => isSameAyah(bookmark, here)));
  const isPlaying = usePlaying(({ list, index }) => isSameAyah(list[index], here));
  const showsLatin = useLocalPrefs((prefs) => prefs.showsLatin);
  const translated = useLocalPrefs((prefs) => prefs.showsTranslation);
  const language = useTranslationLanguage();
  const plays = useHasRecitation();
  const { zoom, ink, faintInk, card, markedCard } = useReadingLook();
  const mark = dotted(isPlaying && t('playing'), isFlagged && t('lastRead'));

  return (
    <Card
      role="article"
      aria-label={name}
      aria-current={isPlaying}
      variant={mark ? 'chosen' : 'hairline'}
      style={mark ? [styles.sameSize, markedCard] : card}
    >
      <Row gap="none" style={styles.head}>
        <Row grow wrap gap="xs" paddingY="sm">
          <Tag tone="solid" label={name} />
          <Text variant="caption" tone={mark ? ink : faintInk}>
            {mark || dotted(t('juz', { number: ayah.juz }), t('page', { number: ayah.page }))}
          </Text>
        </Row>
        {plays && (
          <IconButton
            tone={ink}
            icon={isPlaying ? 'volume-high' : 'play-circle-outline'}
            label={t('playFrom', { ayah: name })}
            onPress={() => onPlay(here)}
          />
        )}
        <IconButton
          size="md"
          tone={ink}
          icon={isFlagged ? 'flag' : 'flag-outline'}
          label={t('markRead', { ayah: name })}
          onPress={() => setPrefs({ lastQuranAyah: here })}
        />
        <IconButton
          size="md"
          tone={ink}
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={t(isBookmarked ? 'removeBookmark' : 'addBookmark', { ayah: name })}
          onPress={() => toggleBookmark(here)}
        />
      </Row>
      <ArabicText zoom={zoom} tone={ink}>
        {withSignsAttached(ayah.arabic)}
      </ArabicText>
      {showsLatin && (
        <Text selectable strong tone={ink}>
          {ayah.latin}
        </Text>
      )}
      {translated && (
        <Text selectable tone={ink} accessibilityLanguage={language}>
          {ayah.translation[language]}
        </Text>
      )}
      {ayah.arabic.includes(SAJDAH_SIGN) && <Tag icon="person-praying" label={t('sajdah')} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  head: { marginVertical: -space.sm, marginRight: -space.sm },
  // The thicker outline must not move the text under the reader's eye.
  sameSize: { padding: space.md + strokes.hairline - strokes.outline },
});
