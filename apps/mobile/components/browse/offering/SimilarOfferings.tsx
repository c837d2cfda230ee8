import type { Offering } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingRail } from '@/components/browse/catalog/OfferingRail';
import { CompareSheet } from '@/components/browse/compare/CompareSheet';
import { Section } from '@/components/ui';
import { useSimilarOfferings } from '@/hooks/browse/use-catalog';
import type { Choice } from '@/lib/browse/choice';

export function SimilarOfferings({ offering, choice }: { offering: Offering; choice: Choice }): ReactElement | null {
  const { t } = useTranslation(['offering', 'saved']);
  const [comparing, setComparing] = useState(false);
  const similar = useSimilarOfferings(offering.id).data?.items ?? [];
  if (similar.length === 0) return null;
  return (
    <Section
      title={t('similar')}
      action={{ icon: 'git-compare-outline', label: t('saved:compare'), onPress: () => setComparing(true) }}
    >
      <OfferingRail offerings={similar} />
      {comparing && (
        <CompareSheet offering={offering} choice={choice} similar={similar} onClose={() => setComparing(false)} />
      )}
    </Section>
  );
}
