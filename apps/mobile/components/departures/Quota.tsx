import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { useChosen } from '@/components/console/use-chosen';
import { usePartnerSections } from '@/components/partner/use-partner-sections';
import { EmptyState, PagedList, Segments, SelectField } from '@/components/ui';
import { useAllOwnOfferings, useDepartures } from '@/hooks/use-partner-console';
import { whenOnline } from '@/lib/when-online';
import { AddDatesSheet } from './AddDatesSheet';
import { DepartureCard } from './DepartureCard';
import { DeparturePane } from './DeparturePane';

export function Quota(): ReactElement {
  const { t } = useTranslation(['departures', 'partner', 'listing']);
  const { offering: offeringId, when } = useLocalSearchParams<{ offering?: string; when?: string }>();
  const past = when === 'past';
  const [id, choose] = useChosen();
  const [adding, setAdding] = useState(false);
  const departures = useDepartures({ offeringId, past });
  const offerings = useAllOwnOfferings().data;
  const add =
    offerings?.length === 0
      ? ({ icon: 'add', label: t('listing:new'), onPress: () => router.push('/partner/offerings/new') } as const)
      : ({ icon: 'add', label: t('add.action'), onPress: whenOnline(() => setAdding(true)) } as const);

  const filters = (
    <>
      <Segments
        label={t('when')}
        options={[
          { value: false, label: t('current') },
          { value: true, label: t('past') },
        ]}
        value={past}
        onChange={(chosen) => router.setParams({ when: chosen ? 'past' : undefined })}
      />
      <SelectField
        hideLabel
        label={t('add.offering')}
        options={[
          { value: undefined, label: t('anyOffering') },
          ...(offerings ?? []).map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={offeringId}
        onChange={(offering) => router.setParams({ offering })}
      />
    </>
  );
  const empty = past ? (
    <EmptyState icon="calendar-outline" title={t('emptyPast.title')} body={t('emptyPast.body')} />
  ) : (
    <EmptyState icon="calendar-outline" title={t('empty.title')} body={t('empty.body')} action={add} />
  );
  return (
    <>
      <ConsoleSplit
        sections={usePartnerSections()}
        title={t('partner:sections.quota')}
        action={add}
        query={departures}
        list={
          <PagedList
            query={departures}
            header={filters}
            empty={empty}
            renderItem={(departure) => (
              <DepartureCard departure={departure} chosen={departure.id === id} onPress={() => choose(departure.id)} />
            )}
          />
        }
        detail={id && <DeparturePane key={id} id={id} />}
        detailTitle={t('title')}
        placeholder={<EmptyState icon="calendar" title={t('choose.title')} body={t('choose.body')} />}
      />
      {adding && <AddDatesSheet offerings={offerings ?? []} offeringId={offeringId} onClose={() => setAdding(false)} />}
    </>
  );
}
