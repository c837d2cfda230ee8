import type { Offering } from '@sesafar/contract';
import { radii, space, widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import {
  Column,
  ContentWidth,
  Divider,
  IconText,
  Row,
  SwitchRow,
  Text,
  Touchable,
  useEnlargement,
  useLargeText,
  useWide,
  useWidthBesideRail,
} from '@/components/ui';
import { useLinkedWish } from '@/hooks/browse/use-choice';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { compare, wishFor, type ComparedRow } from '@/lib/browse/comparison';
import { withQuery } from '@/lib/with-query';

function FactRows({ row: { label, cells, differs }, dense }: { row: ComparedRow; dense: boolean }): ReactElement {
  const { t } = useTranslation(['saved', 'facts', 'catalog']);
  const variant = dense ? 'caption' : 'small';
  return (
    <Column gap="none" role="group" aria-label={label} ground="white">
      <Column gap="sm" paddingX="lg" paddingY="md">
        <Row wrap justify="between">
          <Text variant="tile">{label}</Text>
          {differs && (
            <IconText icon="swap-horizontal" tone="waiting">
              {t('differs')}
            </IconText>
          )}
        </Row>
        <Row align="stretch">
          {cells.map((lines, column) => (
            <Column
              key={column}
              grow
              gap="xs"
              paddingX={dense ? 'xs' : 'sm'}
              paddingY="sm"
              ground={differs ? 'cream' : 'paper'}
              style={styles.cell}
            >
              {lines.length === 0 && (
                <Text variant={variant} tone="muted">
                  {t('facts:notStated')}
                </Text>
              )}
              {lines.map((line, index) => (
                <Text
                  key={index}
                  variant={variant}
                  tone={line === t('catalog:belowReference') ? 'waiting' : 'plain'}
                  strong={differs && cells.some((other) => !other.includes(line))}
                >
                  {line}
                </Text>
              ))}
            </Column>
          ))}
        </Row>
      </Column>
      <Divider />
    </Column>
  );
}

/** The titles stay in view. With enlarged text the table scrolls sideways too. */
export function ComparisonTable({ offerings }: { offerings: readonly Offering[] }): ReactElement {
  const { t } = useTranslation('saved');
  const [onlyDifferences, setOnlyDifferences] = useState(false);
  const wide = useWide();
  const largeText = useLargeText();
  const leastWidth = offerings.length * (widths.smallTile * useEnlargement() + space.sm) + 2 * space.lg;
  const width = useWidthBesideRail();
  const { wish } = useLinkedWish();
  const rows = compare(offerings, wish, useSaleDay()).filter((row) => row.differs || !onlyDifferences);
  const dense = !wide && offerings.length > 2;

  return (
    <ScrollView horizontal bounces={false}>
      <ScrollView stickyHeaderIndices={largeText ? [] : [1]} style={{ width: Math.max(width, leastWidth) }}>
        <ContentWidth paddingX="lg" gap="none">
          <Column style={{ maxWidth: width - 2 * space.lg }}>
            <SwitchRow label={t('onlyDifferences')} value={onlyDifferences} onChange={setOnlyDifferences} />
          </Column>
          <Row>
            {offerings.map(({ id, category, photos, placeholders }) => (
              <Column key={id} grow>
                <OfferingPicture
                  offeringId={id}
                  category={category}
                  photo={photos[0]}
                  placeholder={placeholders[0]}
                  aspectRatio={wide ? 5 / 2 : 3 / 2}
                />
              </Column>
            ))}
          </Row>
        </ContentWidth>
        <Column gap="none" ground="paper">
          <ContentWidth gap="none">
            <Row align="stretch" paddingX="lg">
              {offerings.map((offering) => (
                <Column key={offering.id} grow>
                  <Touchable
                    onPress={() => router.push(withQuery(`/offerings/${offering.id}`, { ...wishFor(offering, wish) }))}
                  >
                    <Column paddingY="md">
                      <Text variant={dense ? 'caption' : 'label'} strong underline>
                        {offering.title}
                      </Text>
                    </Column>
                  </Touchable>
                </Column>
              ))}
            </Row>
            <Divider strong />
          </ContentWidth>
        </Column>
        <ContentWidth gap="none">
          {rows.map((row) => (
            <FactRows key={row.label} row={row} dense={dense} />
          ))}
        </ContentWidth>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cell: { borderRadius: radii.tag } });
