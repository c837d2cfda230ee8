import type { Dua } from '@sesafar/companion';
import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArabicText, Button, Card, Grid, Row, Text } from '@/components/ui';
import { useHasRecitation } from '@/hooks/umrah/use-recitation';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { play } from '@/lib/umrah/playing';
import { useLocalPrefs } from '@/stores/local-prefs';
import { usePlaying } from '@/stores/recitation';

function DuaCard({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation(['duas', 'recitation']);
  const language = useLanguage();
  const zoom = useLocalPrefs((prefs) => Math.max(1, prefs.arabicZoom));
  const plays = useHasRecitation();
  const isPlaying = usePlaying(({ list }) => list === dua.ayahs);
  const [first, ...more] = dua.ayahs;
  const ayahs = first && [`${first.surah}:${first.ayah}`, ...more.slice(-1).map(({ ayah }) => ayah)].join('–');
  const listen = t(dua.isExcerpt ? 'recitation:listenToAyah' : 'recitation:listen');
  return (
    <Card fill variant={isPlaying ? 'pale' : 'hairline'}>
      <Text variant="label" tone="muted" align="center">
        {dua.occasion[language]}
      </Text>
      <ArabicText align="center" zoom={zoom}>
        {dua.arabic}
      </ArabicText>
      <Text strong align="center">
        {dua.latin}
      </Text>
      <Text variant="small" align="center">
        {dua.meaning[language]}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {dotted(ayahs && t('sources.quran', { ayahs }), t(`sources.${dua.source}`))}
      </Text>
      {plays && ayahs && (
        <Row justify="center" paddingY="xs">
          <Button
            small
            variant="outline"
            icon="play"
            label={listen}
            accessibilityLabel={`${listen}, ${ayahs}`}
            onPress={() => play(dua.ayahs)}
          />
        </Row>
      )}
    </Card>
  );
}

/** Those from the Quran can be played, so their screen needs a `PlayerBar`. */
export function DuaCards({ duas }: { duas: Dua[] }): ReactElement {
  return (
    <Grid minItemWidth={widths.listPane} maxColumns={Math.min(2, duas.length)}>
      {duas.map((dua) => (
        <DuaCard key={dua.name} dua={dua} />
      ))}
    </Grid>
  );
}
