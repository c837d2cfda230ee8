import type { QuranPlace, SurahSummary } from '@sesafar/companion';
import { space, widths } from '@sesafar/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArabicText, Card, Column, Row, Text, useColumns, useContentWidth, useLargeText } from '@/components/ui';
import { NumberBadge } from '@/components/umrah/NumberBadge';
import { ayahLink } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';

interface Entry extends QuranPlace {
  juz?: number;
}

const NAME_ZOOM = 0.8;

function EntryCard({ entry: { ayah, juz, text }, surah }: { entry: Entry; surah: SurahSummary }): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  const roomy = !useLargeText() && !text;
  const name = ayah ? `${surah.name[language]} ${surah.number}:${ayah}` : surah.name[language];
  const about = dotted(surah.meaning[language], !ayah && t('ayahs', { count: surah.ayahCount }));
  return (
    <Card fill onPress={() => router.push(ayahLink({ surah: surah.number, ayah: ayah ?? 1 }))}>
      <Row gap="md">
        {!text && <NumberBadge number={juz ?? surah.number} />}
        <Column grow gap="xxs">
          <Text strong>{juz ? t('juz', { number: juz }) : name}</Text>
          <Text variant="small" tone="muted">
            {text ?? (juz ? name : about)}
          </Text>
        </Column>
        {roomy && (
          <ArabicText zoom={NAME_ZOOM} aria-hidden>
            {surah.arabicName}
          </ArabicText>
        )}
      </Row>
    </Card>
  );
}

interface EntryListProps {
  surahs: SurahSummary[];
  entries: Entry[];
  header?: ReactNode;
  footer?: ReactNode;
}

export function EntryList({ surahs, entries, header, footer }: EntryListProps): ReactElement {
  const { columns, onLayout } = useColumns(widths.listPane - space.xxl, space.sm, 2 * space.lg);
  return (
    <View style={[styles.fill, useContentWidth()]} onLayout={onLayout}>
      <FlashList
        data={entries}
        numColumns={columns}
        keyExtractor={({ surah, ayah }) => `${surah}:${ayah}`}
        renderItem={({ item }) => {
          const surah = surahs[item.surah - 1];
          return <View style={styles.cell}>{surah && <EntryCard entry={item} surah={surah} />}</View>;
        }}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={<Column padding="xs">{footer}</Column>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingBottom: space.xs },
  header: { padding: space.xs, paddingBottom: space.sm },
  cell: { flexGrow: 1, padding: space.xs },
});
