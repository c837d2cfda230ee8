import { checkout, type CheckoutTraveller, type Offering, type Order, type Slot } from '@sesafar/contract';
import { MAX_QUANTITY, orderTotalIdr, seatsLeft } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { type ApiMutation, type ApiQuery, useApiQuery } from '@/hooks/use-api';
import { useOrders } from '@/hooks/use-order-list';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { slotToShow } from '@/lib/browse/availability';
import { termChanges, type TermChange } from '@/lib/order/term-changes';
import { findDraft, saveDraft } from '@/stores/checkout-drafts';
import { currentAccountId } from '@/stores/session';
import { useLostCheckouts } from './use-lost-checkouts';
import { useOrderChange } from './use-orders';
import { type MethodChoice, usePaymentMethod } from './use-payment-method';

const checkoutForm = checkout
  .pick({ offeringId: true, slotId: true, travellerIds: true, paymentMethod: true, pilgrimId: true })
  .extend({
    quantity: z.number(),
    notes: checkout.shape.notes.unwrap(),
    consents: z.boolean(),
  });
type CheckoutValues = z.output<typeof checkoutForm>;

type SlotTrouble = 'offSale' | 'full' | 'tooFew';
type Obstacle = 'unanswered' | 'held' | 'slot' | 'terms' | 'travellers' | 'documents' | 'balance';

/** The form, and all that follows from it. The server checks every point again. */
export interface CheckoutState {
  offering: Offering;
  form: UseFormReturn<CheckoutValues>;
  values: CheckoutValues;
  slot: Slot | undefined;
  chooseSlot: (slotId: string) => void;
  slotTrouble: SlotTrouble | undefined;
  /** What the partner has changed since the booker last saw or accepted the terms. */
  changes: TermChange[];
  acceptChanges: () => void;
  people: ApiQuery<'prepareCheckout'>;
  travellers: CheckoutTraveller[];
  quantity: number;
  totalIdr: number;
  payment: MethodChoice;
  placing: ApiMutation<'placeOrder'>;
  /** An unpaid order for this date, until the booker says that they want another. */
  openHold: Order | undefined;
  bookAnother: () => void;
  /** The first thing that keeps the order from being placed. */
  obstacle: Obstacle | undefined;
}

export function checkoutLink({
  offeringId,
  slotId,
}: Pick<CheckoutValues, 'offeringId' | 'slotId'>): `/checkout?${string}` {
  return `/checkout?offeringId=${offeringId}&slotId=${slotId}`;
}

function startingValues(offering: Offering, slotId: string | undefined): CheckoutValues {
  const draft = findDraft(offering.id);
  return {
    offeringId: offering.id,
    travellerIds: [currentAccountId()],
    quantity: 1,
    paymentMethod: 'gateway',
    notes: '',
    consents: false,
    ...draft,
    slotId: slotId ?? draft?.slotId ?? slotToShow(offering.slots)?.id ?? '',
  };
}

function troubleWith(slot: Slot | undefined, quantity: number): SlotTrouble | undefined {
  if (!slot?.onSale) return 'offSale';
  if (seatsLeft(slot) <= 0) return 'full';
  return seatsLeft(slot) < quantity ? 'tooFew' : undefined;
}

function useOpenHold({ slotId, pilgrimId = currentAccountId() }: CheckoutValues): [Order | undefined, () => void] {
  const [wantsAnotherOn, setWantsAnotherOn] = useState<string>();
  const hold = useOrders('active').data?.items.find(
    (order) => order.slotId === slotId && order.userId === pilgrimId && order.allowedActions.includes('pay'),
  );
  return [wantsAnotherOn === slotId ? undefined : hold, () => setWantsAnotherOn(slotId)];
}

export function useCheckout(offering: Offering): CheckoutState {
  const link = useLocalSearchParams<{ slotId?: string }>();
  const [start] = useState(() => startingValues(offering, link.slotId));
  const form = useSchemaForm(checkoutForm, start);
  const values = useWatch({ control: form.control, compute: (all: CheckoutValues) => all });
  const { title } = offering;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values: changed }) => name && saveDraft({ ...changed, title }),
      }),
    [form, title],
  );

  const { offeringId, slotId, pilgrimId } = values;
  const slot = offering.slots.find(({ id }) => id === slotId);
  const [agreed, setAgreed] = useState(offering);
  const changes = useMemo(() => termChanges(agreed, offering, slot), [agreed, offering, slot]);
  const people = useApiQuery(
    'prepareCheckout',
    { offeringId, slotId, pilgrimId },
    { staleTime: 0, enabled: slot?.onSale === true },
  );
  const travellers = people.data?.travellers.filter(({ id }) => values.travellerIds.includes(id)) ?? [];
  const quantity =
    offering.unit === 'person' ? (people.data ? travellers : values.travellerIds).length : values.quantity;
  const totalIdr = orderTotalIdr(offering.priceIdr, quantity);
  const payment = usePaymentMethod(values.paymentMethod, totalIdr);
  const slotTrouble = troubleWith(slot, quantity);
  const placing = useOrderChange('placeOrder');
  const unanswered = useLostCheckouts().some((lost) => lost.offeringId === offeringId);
  const [hold, bookAnother] = useOpenHold(values);
  // The hold that this very checkout has just made is not an earlier one.
  const openHold = placing.isPending || placing.isSuccess || unanswered ? undefined : hold;
  const obstacles: [Obstacle, boolean][] = [
    ['unanswered', unanswered],
    ['held', openHold !== undefined],
    ['slot', slotTrouble !== undefined],
    ['terms', changes.length > 0],
    [
      'travellers',
      travellers.length === 0 ||
        travellers.length > MAX_QUANTITY ||
        travellers.some(({ alreadyBooked }) => alreadyBooked),
    ],
    ['documents', travellers.some(({ problems }) => problems.length > 0)],
    ['balance', !payment.covered],
  ];

  function chooseSlot(chosen: string): void {
    form.setValue('slotId', chosen);
    router.setParams({ slotId: chosen });
  }

  const obstacle = obstacles.find(([, applies]) => applies)?.[0];
  return {
    offering,
    form,
    values,
    slot,
    chooseSlot,
    slotTrouble,
    changes,
    acceptChanges: () => setAgreed(offering),
    people,
    travellers,
    quantity,
    totalIdr,
    payment,
    placing,
    openHold,
    bookAnother,
    obstacle,
  };
}
