import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingRail } from '@/components/browse/catalog/OfferingRail';
import { Section } from '@/components/ui';
import { useSimilarOfferings } from '@/hooks/browse/use-catalog';
import { comparisonLink } from '@/lib/browse/comparison';

export function SimilarOfferings({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation(['offering', 'saved']);
  const similar = useSimilarOfferings(id).data?.items ?? [];
  if (similar.length === 0) return null;
  const compare = (): void => router.push(comparisonLink([id, ...similar.map((offering) => offering.id)]));
  return (
    <Section title={t('similar')} action={{ icon: 'git-compare-outline', label: t('saved:compare'), onPress: compare }}>
      <OfferingRail offerings={similar} />
    </Section>
  );
}
