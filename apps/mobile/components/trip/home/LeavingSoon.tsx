import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingCardsSkeleton } from '@/components/browse/catalog/OfferingCard';
import { OfferingRail } from '@/components/browse/catalog/OfferingRail';
import { Loaded, Section } from '@/components/ui';
import { useFirstOfferings } from '@/hooks/browse/use-catalog';

const PACKAGES_SHOWN = 6;

export function LeavingSoon(): ReactElement | null {
  const { t } = useTranslation('home');
  const packages = useFirstOfferings({ category: 'package', seats: 1 }, PACKAGES_SHOWN);
  if (packages.data ? packages.data.total === 0 : packages.isPaused) return null;
  const seeAll = {
    label: t('seeAll'),
    accessibilityLabel: t('seeAllPackages'),
    onPress: () => router.navigate('/services?category=package'),
  };
  return (
    <Section title={t('leavingSoon')} action={seeAll}>
      <Loaded query={packages} skeleton={<OfferingCardsSkeleton count={2} />}>
        {({ items }) => <OfferingRail offerings={items} />}
      </Loaded>
    </Section>
  );
}
