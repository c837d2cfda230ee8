import { type CheckoutTraveller, isRefusal } from '@sesafar/contract';
import { MAX_QUANTITY } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentProblems } from '@/components/account/documents/DocumentProblems';
import { TravellerSheet } from '@/components/account/travellers/TravellerSheet';
import { CardList, CheckboxRow, ChoiceChips, Field, Loaded, Notice, Section, SkeletonRows, Tag } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { whenOnline } from '@/lib/when-online';
import { accountIdOf, useSession } from '@/stores/session';
import { Crowding } from './Crowding';

function ReadinessTag({ traveller, chosen }: { traveller: CheckoutTraveller; chosen: boolean }): ReactElement {
  const { t } = useTranslation('checkout');
  const { problems, alreadyBooked, documentsFollow } = traveller;
  const tone = chosen ? 'wrong' : 'neutral';
  if (alreadyBooked) return <Tag label={t('booked')} tone="waiting" />;
  if (problems.length === 0)
    return documentsFollow ? (
      <Tag label={t('documentsFollow')} tone="neutral" />
    ) : (
      <Tag label={t('ready')} tone="good" />
    );
  if (problems.some(({ reason }) => reason === 'not_ready')) return <Tag label={t('notReady')} tone={tone} />;
  const onlyMissing = problems.every(({ reason }) => reason === 'missing');
  return <Tag label={t(onlyMissing ? 'missing' : 'toFix', { count: problems.length })} tone={tone} />;
}

/** Shows only to a family member whom a pilgrim lets book. */
function BookingFor({ checkout: { form, values, people } }: { checkout: CheckoutState }): ReactElement | null {
  const { t } = useTranslation('checkout');
  const userId = useSession(accountIdOf);
  const pilgrims = isRefusal(people.error) ? [] : (people.data?.pilgrims ?? []);
  // A draft may name a pilgrim who has since taken the right back, and "Mine" is then the way out.
  if (pilgrims.length === 0 && !values.pilgrimId) return null;
  const chosen = pilgrims.find(({ id }) => id === values.pilgrimId);

  function bookFor(id: string): void {
    form.setValue('pilgrimId', id === userId ? undefined : id);
    form.setValue('travellerIds', [id]);
  }

  return (
    <Field label={t('bookingFor')} hint={chosen && t('forPilgrim', { name: chosen.name })}>
      <ChoiceChips
        label={t('bookingFor')}
        options={[{ value: userId, label: t('mine') }, ...pilgrims.map(({ id, name }) => ({ value: id, label: name }))]}
        value={values.pilgrimId ?? userId}
        onChange={bookFor}
      />
    </Field>
  );
}

export function TravellerPicker({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation('checkout');
  const { form, values, people, travellers } = checkout;
  const [adding, setAdding] = useState(false);
  const tickedIds = (): string[] => form.getValues('travellerIds') ?? travellers.map(({ id }) => id);
  const hasChoice = people.data && people.data.travellers.length + people.data.pilgrims.length > 1;

  function setChosen(id: string, chosen: boolean): void {
    const others = tickedIds().filter((other) => other !== id);
    form.setValue('travellerIds', chosen ? [...others, id] : others);
  }

  function add(): void {
    // Someone who was ticked for being alone stays ticked once they have company.
    form.setValue('travellerIds', tickedIds());
    setAdding(true);
  }

  return (
    <Section
      title={t(hasChoice ? 'whoGoes' : 'travellers')}
      action={values.pilgrimId ? undefined : { icon: 'add', label: t('add'), onPress: whenOnline(add) }}
    >
      <BookingFor checkout={checkout} />
      <Loaded query={people} skeleton={<SkeletonRows count={2} />}>
        {({ travellers: everyone }) => (
          <CardList role="group" aria-label={t('travellers')}>
            {everyone.map((traveller) => (
              <CheckboxRow
                key={traveller.id}
                label={traveller.name}
                hint={(traveller.tie === 'care' && traveller.kinship) || t(`ties.${traveller.tie}`)}
                trailing={<ReadinessTag traveller={traveller} chosen={travellers.includes(traveller)} />}
                value={travellers.includes(traveller)}
                onChange={(chosen) => setChosen(traveller.id, chosen)}
              />
            ))}
          </CardList>
        )}
      </Loaded>
      {travellers.length > MAX_QUANTITY && <Notice tone="wrong" body={t('blocked.tooMany', { limit: MAX_QUANTITY })} />}
      {travellers
        .filter(({ alreadyBooked }) => alreadyBooked && !checkout.sent)
        .map(({ id, name }) => (
          <Notice
            key={id}
            tone="wrong"
            title={t('blocked.alreadyBooked.title')}
            body={t('blocked.alreadyBooked.body', { name })}
            action={{ label: t('seeOrders'), onPress: () => router.dismissTo('/orders') }}
          />
        ))}
      <Crowding checkout={checkout} />
      <DocumentProblems problems={checkout.problems} />
      {adding && <TravellerSheet onSaved={({ id }) => setChosen(id, true)} onClose={() => setAdding(false)} />}
    </Section>
  );
}
