import type { Offering } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComparisonTable } from '@/components/browse/compare/ComparisonTable';
import { EmptyState, Loaded, Page, type PageProps } from '@/components/ui';
import { useOffering } from '@/hooks/browse/use-catalog';
import { comparedIds } from '@/lib/browse/comparison';

interface GatherProps {
  /** Those still to load. */
  ids: readonly string[];
  offerings: readonly Offering[];
  page: PageProps;
}

function LoadNext({ id, offerings, ...rest }: GatherProps & { id: string }): ReactElement {
  return (
    <Loaded query={useOffering(id)} page={rest.page}>
      {(offering) => <Comparison {...rest} offerings={[...offerings, offering]} />}
    </Loaded>
  );
}

function Comparison({ ids: [id, ...ids], offerings, page }: GatherProps): ReactElement {
  const { t } = useTranslation('saved');
  if (id) return <LoadNext id={id} ids={ids} offerings={offerings} page={page} />;
  const alike = offerings.filter(({ category }) => category === offerings[0]?.category);
  const browse = { label: t('empty.action'), onPress: () => router.dismissTo('/services') };
  return (
    <Page {...page} scroll={false}>
      {alike.length > 1 ? (
        <ComparisonTable offerings={alike} />
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title={t('cannotCompare.title')}
          body={t('cannotCompare.body')}
          action={browse}
        />
      )}
    </Page>
  );
}

export default function CompareScreen(): ReactElement {
  const { t } = useTranslation('saved');
  const { ids } = useLocalSearchParams();
  return (
    <Comparison
      ids={comparedIds(ids?.toString())}
      offerings={[]}
      page={{ title: t('compare'), back: '/services', width: 'wide' }}
    />
  );
}
