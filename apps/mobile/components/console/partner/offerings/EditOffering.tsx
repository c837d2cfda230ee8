import type { Partner } from '@sesafar/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/ui';
import { useOwnOffering } from '@/hooks/console/partner/use-partner-console';
import { OfferingEditor } from './OfferingEditor';

export function EditOffering({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnOffering(id);
  // A form begun from an old copy would save old values over what a colleague has changed since.
  const outdated = query.isFetching && !query.isFetchedAfterMount;
  return (
    <Loaded
      query={{ ...query, data: outdated ? undefined : query.data }}
      page={{ title: t('editTitle'), back: '/partner/offerings' }}
    >
      {(offering) => <OfferingEditor key={id} partner={partner} saved={offering} />}
    </Loaded>
  );
}
