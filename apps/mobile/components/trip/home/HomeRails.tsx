import { comingRamadan } from '@sesafar/companion';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingCardsSkeleton } from '@/components/browse/catalog/OfferingCard';
import { OfferingRail } from '@/components/browse/catalog/OfferingRail';
import { BelowTheFold, Loaded, Section } from '@/components/ui';
import { useFirstOfferings, useSeenLately } from '@/hooks/browse/use-catalog';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { type CatalogView, toCatalogQuery, toLinkParams } from '@/lib/browse/catalog-link';

const CARDS_SHOWN = 6;
const LEAST_BEST_RATING = 4;

interface CatalogRailProps {
  title: string;
  view: CatalogView;
  /** One rail stands for them all while they load or fail. */
  showsProgress?: boolean;
}

function CatalogRail({ title, view, showsProgress }: CatalogRailProps): ReactElement | null {
  const { t } = useTranslation('catalog', { keyPrefix: 'rails' });
  const first = useFirstOfferings(toCatalogQuery({ ...view, seats: 1 }), CARDS_SHOWN);
  if (first.data ? first.data.items.length === 0 : first.isPaused || !showsProgress) return null;
  const seeAll = {
    label: t('seeAll'),
    accessibilityLabel: `${t('seeAll')}: ${title}`,
    onPress: () => router.navigate({ pathname: '/services', params: toLinkParams(view) }),
  };
  return (
    <Section title={title} action={seeAll}>
      <Loaded query={first} skeleton={<OfferingCardsSkeleton count={2} />}>
        {({ items }) => <OfferingRail offerings={items} date={view.date} dateTo={view.dateTo} />}
      </Loaded>
    </Section>
  );
}

function SeenLately(): ReactElement | null {
  const { t } = useTranslation('catalog', { keyPrefix: 'rails' });
  const seen = useSeenLately();
  if (seen.length === 0) return null;
  return (
    <Section title={t('seen')}>
      <OfferingRail offerings={seen} />
    </Section>
  );
}

/** Offerings that can be booked now. A rail with nothing in it is left out. */
export const HomeRails = memo(function HomeRails(): ReactElement {
  const { t } = useTranslation('catalog', { keyPrefix: 'rails' });
  const { startDate: date, endDate: dateTo } = comingRamadan(useSaleDay());
  return (
    <BelowTheFold>
      <CatalogRail title={t('ramadan')} view={{ category: 'package', sort: 'soonest', date, dateTo }} />
      <CatalogRail title={t('soon')} view={{ category: 'package', sort: 'soonest' }} showsProgress />
      <CatalogRail title={t('best')} view={{ category: 'all', sort: 'rating', rating: LEAST_BEST_RATING }} />
      <SeenLately />
    </BelowTheFold>
  );
});
