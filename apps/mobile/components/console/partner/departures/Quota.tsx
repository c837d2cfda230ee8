import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { Segments, SelectField } from '@/components/ui';
import { useAllOwnOfferings, useDepartures } from '@/hooks/console/partner/use-partner-console';
import { whenOnline } from '@/lib/when-online';
import { AddDatesSheet } from './AddDatesSheet';
import { DepartureCard } from './DepartureCard';
import { DeparturePane } from './DeparturePane';

export function Quota(): ReactElement {
  const { t } = useTranslation(['departures', 'partner', 'ownOfferings']);
  const { offering: offeringId, when } = useLocalSearchParams<{ offering?: string; when?: string }>();
  const past = when === 'past';
  const [adding, setAdding] = useState(false);
  const offerings = useAllOwnOfferings().data;
  const add =
    offerings?.length === 0
      ? ({ icon: 'add', label: t('ownOfferings:new'), onPress: () => router.push('/partner/offerings/new') } as const)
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
        onChange={(chosen) => router.setParams({ when: chosen ? 'past' : undefined, id: undefined })}
      />
      <SelectField
        hideLabel
        label={t('add.offering')}
        options={[
          { value: undefined, label: t('anyOffering') },
          ...(offerings ?? []).map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={offeringId}
        onChange={(offering) => router.setParams({ offering, id: undefined })}
      />
    </>
  );

  return (
    <>
      <ConsoleList
        title={t('partner:sections.quota')}
        detailTitle={t('title')}
        icon="calendar"
        action={add}
        query={useDepartures({ offeringId, past })}
        filters={filters}
        empty={past ? t('emptyPast', { returnObjects: true }) : { ...t('empty', { returnObjects: true }), action: add }}
        renderItem={(departure, choice) => <DepartureCard departure={departure} {...choice} />}
        renderDetail={(id, choose) => <DeparturePane id={id} onDeleted={() => choose(undefined)} />}
      />
      {adding && <AddDatesSheet offerings={offerings ?? []} offeringId={offeringId} onClose={() => setAdding(false)} />}
    </>
  );
}
