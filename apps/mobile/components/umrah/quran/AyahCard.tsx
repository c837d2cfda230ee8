import { type Ayah, isSameAyah } from '@sesafar/companion';
import { space, strokes } from '@sesafar/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText, Card, IconButton, Row, Tag, Text } from '@/components/ui';
import { toggleBookmark, useTranslationLanguage } from '@/hooks/umrah/use-quran';
import { dotted } from '@/lib/figures';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

const SAJDAH_SIGN = '۩';
/** A pause sign belongs to the word before it, and must not start the next line. */
const SPACE_BEFORE_SIGN = / (?=[\u06d6-\u06dc\u06e9])/g;

export const AyahCard = memo(function AyahCard({ surah, ayah }: { surah: number; ayah: Ayah }): ReactElement {
  const { t } = useTranslation('quran');
  const here = { surah, ayah: ayah.number };
  const name = `${surah}:${ayah.number}`;
  const isLastRead = useLocalPrefs((prefs) => isSameAyah(prefs.lastQuranAyah, here));
  const isBookmarked = useLocalPrefs((prefs) => prefs.bookmarks.some((bookmark) => isSameAyah(bookmark, here)));
  const zoom = useLocalPrefs((prefs) => prefs.arabicZoom);
  const translated = useLocalPrefs((prefs) => prefs.showsTranslation);
  const language = useTranslationLanguage();

  return (
    <Card
      role="article"
      aria-label={name}
      variant={isLastRead ? 'chosen' : 'hairline'}
      style={isLastRead && styles.sameSize}
    >
      <Row gap="none" style={styles.head}>
        <Row grow wrap paddingY="sm">
          <Row>
            <Tag tone="solid" label={name} />
          </Row>
          <Text variant="caption" tone="muted">
            {isLastRead ? t('lastRead') : dotted(t('juz', { number: ayah.juz }), t('page', { number: ayah.page }))}
          </Text>
        </Row>
        <IconButton
          size="md"
          icon={isLastRead ? 'flag' : 'flag-outline'}
          label={t('markRead', { ayah: name })}
          onPress={() => setPrefs({ lastQuranAyah: here })}
        />
        <IconButton
          size="md"
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={t(isBookmarked ? 'removeBookmark' : 'addBookmark', { ayah: name })}
          onPress={() => toggleBookmark(here)}
        />
      </Row>
      <ArabicText zoom={zoom}>{ayah.arabic.replace(SPACE_BEFORE_SIGN, '\u00a0')}</ArabicText>
      {translated && (
        <Text selectable accessibilityLanguage={language}>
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
