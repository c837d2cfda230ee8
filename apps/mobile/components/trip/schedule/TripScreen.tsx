import type { TripEntry } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { ChoiceChips, EmptyState, IconButton, Loaded } from '@/components/ui';
import { useFamily } from '@/hooks/account/use-family';
import { useAddToCalendar } from '@/hooks/trip/use-calendar';
import { useTrips } from '@/hooks/use-trips';
import { dotted } from '@/lib/figures';
import { isAhead, type ShownTrip } from '@/lib/shown-trip';
import { formatTripDates, partsOf } from '@/lib/trip/trip-words';
import { whenOnline } from '@/lib/when-online';
import { AddEntryButton, EntrySheet } from './EntrySheet';
import { TripPlan } from './TripPlan';

type Choice = { trip?: string; pilgrim?: string };

/** `trip` may name any order or entry of it, since a trip's own id changes when something earlier joins it. */
function chooseTrip(trips: ShownTrip[], choice: Choice): ShownTrip | undefined {
  const theirs = trips.filter(({ pilgrimId }) => !choice.pilgrim || pilgrimId === choice.pilgrim);
  return trips.find((trip) => partsOf(trip).some(({ id }) => id === choice.trip)) ?? theirs.find(isAhead) ?? theirs[0];
}

export function TripScreen({ user }: { user: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation('schedule');
  const choice = useLocalSearchParams<Choice>();
  const [entry, setEntry] = useState<Partial<TripEntry>>();
  const query = useTrips();
  const calendar = useAddToCalendar();
  const trips = query.data ?? [];
  const trip = chooseTrip(trips, choice);
  const link = useFamily().data?.followed.find(({ pilgrimId }) => pilgrimId === choice.pilgrim);
  const { pilgrimId: id = user.id, pilgrimName: name = user.name } = trip ?? link ?? {};
  const edit = id === user.id ? (draft: Partial<TripEntry>) => whenOnline(() => setEntry(draft))() : undefined;

  const options = [
    ...(trips.some(({ pilgrimId }) => pilgrimId === user.id) ? [] : [{ value: user.id, label: t('mine') }]),
    ...trips.map((each) => ({
      value: each.id,
      label: dotted(!each.travels && each.focus.name, formatTripDates(each)),
    })),
  ];
  const show = (partId: string): void => router.setParams({ trip: partId, pilgrim: user.id });
  const addToCalendar = (): void =>
    calendar.mutate({ pilgrim: { id, name }, trips: trips.filter(({ pilgrimId }) => pilgrimId === id) });
  const browse = { label: t('empty.action'), onPress: () => router.dismissTo('/services') };

  return (
    <AccountPage
      title={t((trip?.travels ?? edit) ? 'yours' : 'title')}
      query={query}
      width="wide"
      actions={
        query.data && (
          <IconButton
            icon="calendar-outline"
            label={t('calendar.add')}
            disabled={calendar.isPending}
            onPress={addToCalendar}
          />
        )
      }
      band={
        options.length > 1 && (
          <ChoiceChips label={t('which')} options={options} value={trip?.id ?? id} onChange={show} />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          trip ? (
            <TripPlan key={trip.id} trip={trip} onEdit={edit} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('empty.title')}
              body={edit ? t('empty.body') : t('emptyTheirs', { name })}
              action={edit && browse}
            >
              {edit && <AddEntryButton onPress={() => edit({})} />}
            </EmptyState>
          )
        }
      </Loaded>
      {entry && <EntrySheet entry={entry} onSaved={show} onClose={() => setEntry(undefined)} />}
    </AccountPage>
  );
}
