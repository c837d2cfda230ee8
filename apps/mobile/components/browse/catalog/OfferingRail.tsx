import type { OfferingCard as Listed } from '@sesafar/contract';
import { space, widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Grid, Rail, useColumns, useWide } from '@/components/ui';
import type { Narrowing } from '@/lib/browse/catalog-link';
import { OfferingCard } from './OfferingCard';

/** One row of cards: swiped on a phone, and as many as fit on a desk. */
export function OfferingRail({
  offerings,
  ...filtered
}: { offerings: readonly Listed[] } & Pick<Narrowing, 'date' | 'dateTo'>): ReactElement {
  const wide = useWide();
  const { columns, onLayout } = useColumns(widths.card, space.md);
  const cards = offerings.map((offering) => <OfferingCard key={offering.id} offering={offering} {...filtered} />);
  if (!wide) return <Rail itemWidth={widths.tile + space.lg}>{cards}</Rail>;
  return (
    <View onLayout={onLayout}>
      <Grid minItemWidth={widths.card}>{cards.slice(0, columns)}</Grid>
    </View>
  );
}
