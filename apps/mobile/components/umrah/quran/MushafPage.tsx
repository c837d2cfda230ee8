import { type Ayah, type AyahRef, isSameAyah, type Surah } from '@sesafar/companion';
import { Fragment, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, Text as Span } from 'react-native';
import { ArabicText, Card, Scroll, Sheet, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { followAlong } from '@/lib/umrah/playing';
import { useLocalPrefs } from '@/stores/local-prefs';
import { usePlaying } from '@/stores/recitation';
import { AyahCard } from './AyahCard';
import { SurahHeading } from './SurahHeading';
import { useReadingLook, withSignsAttached } from './use-reading-look';

/** A page is read in one sweep, so it is set a little smaller than single ayahs are. */
const PAGE_SHARE = 0.85;
/** Where an ayah starts is an estimate, so this much of the page stays in view above it. */
const LEAD_SHARE = 0.1;
const ARABIC_ZERO = 0x660;

/** The font draws the digits after this sign inside it. */
const endSign = (number: number): string =>
  `\u06dd${String(number).replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)))}`;

/** How far down the page an ayah starts, from 0 to 1. Words within a text have no position of their own. */
function shareBefore(surahs: Surah[], wanted?: AyahRef): number | undefined {
  const all = surahs.flatMap(({ number, ayahs }) =>
    ayahs.map(({ number: ayah, arabic }) => ({ surah: number, ayah, arabic })),
  );
  const index = all.findIndex((ayah) => isSameAyah(wanted, ayah));
  const letters = (some: typeof all): number => some.reduce((total, { arabic }) => total + arabic.length, 0);
  return index < 0 ? undefined : letters(all.slice(0, index)) / letters(all);
}

/** One page's ayahs, run together. Tapping one shows its Latin and its meaning. */
export function MushafPage({ surahs, onPlay }: { surahs: Surah[]; onPlay: (from: AyahRef) => void }): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  const { zoom, ink, faintInk, card, highlight } = useReadingLook();
  const playing = usePlaying(({ list, index }) => list[index]);
  const marked = useLocalPrefs((prefs) => playing ?? prefs.lastQuranAyah);
  const [tapped, setTapped] = useState<{ surah: Surah; ayah: Ayah }>();
  const scroller = useRef<ScrollView>(null);
  const height = useRef(0);
  const heardShare = shareBefore(surahs, playing);
  useEffect(() => {
    if (heardShare === undefined) return;
    const y = (): number => Math.max(0, (heardShare - LEAD_SHARE) * height.current);
    followAlong((animated) => scroller.current?.scrollTo({ y: y(), animated }));
  }, [heardShare]);

  return (
    <Scroll scrollRef={scroller}>
      <Card
        variant="outlined"
        style={card}
        onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      >
        {surahs.map((surah) => (
          <Fragment key={surah.number}>
            {surah.ayahs[0]?.number === 1 && (
              <SurahHeading surah={surah}>
                <Text variant="heading" tone={ink} align="center">
                  {surah.name[language]}
                </Text>
              </SurahHeading>
            )}
            <ArabicText align="center" selectable={false} tone={ink} zoom={zoom * PAGE_SHARE}>
              {surah.ayahs.map((ayah) => (
                <Span
                  key={ayah.number}
                  onPress={() => setTapped({ surah, ayah })}
                  style={
                    isSameAyah(marked, { surah: surah.number, ayah: ayah.number }) && { backgroundColor: highlight }
                  }
                >
                  {`${withSignsAttached(ayah.arabic)}\u00a0${endSign(ayah.number)} `}
                </Span>
              ))}
            </ArabicText>
          </Fragment>
        ))}
      </Card>
      <Text variant="small" tone={faintInk} align="center">
        {t('pages.hint')}
      </Text>
      {tapped && (
        <Sheet visible title={tapped.surah.name[language]} onClose={() => setTapped(undefined)}>
          <AyahCard
            surah={tapped.surah.number}
            ayah={tapped.ayah}
            onPlay={(from) => {
              setTapped(undefined);
              onPlay(from);
            }}
          />
        </Sheet>
      )}
    </Scroll>
  );
}
