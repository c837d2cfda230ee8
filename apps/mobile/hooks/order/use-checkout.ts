import type { Offering, Order } from '@sesafar/contract';
import { type DepositOffer, depositOffer, MAX_QUANTITY, orderTotalIdr, type PaymentPlan } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { useOrders } from '@/hooks/use-order-list';
import { useSchemaForm } from '@/hooks/use-schema-form';
import {
  checkoutForm,
  type CheckoutValues,
  type Picks,
  type SentValues,
  startingValues,
} from '@/lib/order/checkout-form';
import { countsTravellers, type Sale, saleOf, type SlotTrouble, troubleWith } from '@/lib/order/checkout-sale';
import { termChanges, type TermChange } from '@/lib/order/term-changes';
import { saveDraft } from '@/stores/checkout-drafts';
import { currentAccountId } from '@/stores/session';
import { type CheckoutParty, useCheckoutParty } from './use-checkout-party';
import { useLostCheckouts } from './use-lost-checkouts';
import { type MethodChoice, usePaymentMethod } from './use-payment-method';
import { type Placing, usePlaceOrder } from './use-place-order';

type Obstacle =
  'unanswered' | 'held' | 'undated' | 'slot' | 'terms' | 'nobody' | 'travellers' | 'documents' | 'balance';

/** The form, and all that follows from it. The server checks every point again. */
export interface CheckoutState extends Sale, CheckoutParty {
  offering: Offering;
  form: UseFormReturn<CheckoutValues, unknown, SentValues>;
  values: CheckoutValues;
  pick: (picks: Partial<Picks>) => void;
  slotTrouble: SlotTrouble | undefined;
  /** What the partner has changed since the booker last saw or accepted the terms. */
  changes: TermChange[];
  acceptChanges: () => void;
  quantity: number;
  priceIdr: number;
  totalIdr: number;
  /** Where this date can be booked with one. */
  deposit: DepositOffer | undefined;
  plan: PaymentPlan;
  /** What is paid today. */
  dueIdr: number;
  payment: MethodChoice;
  placing: Placing;
  /** It may have made its order by now, which is no earlier booking to warn of. */
  sent: boolean;
  /** An unpaid order for this date, until the booker says that they want another. */
  openHold: Order | undefined;
  bookAnother: () => void;
  /** The first thing that keeps the order from being placed. */
  obstacle: Obstacle | undefined;
}

function useOpenHold({ slot, quote }: Sale, pilgrimId = currentAccountId()): [Order | undefined, () => void] {
  const [passedOverId, setPassedOverId] = useState<string>();
  const hold = useOrders('active').data?.items.find(
    ({ slotId, startDate, userId, status, allowedActions }) =>
      slotId === slot?.id &&
      startDate === quote?.startDate &&
      userId === pilgrimId &&
      status === 'awaiting_payment' &&
      allowedActions.includes('pay'),
  );
  return [passedOverId === hold?.id ? undefined : hold, () => setPassedOverId(hold?.id)];
}

function useDraftedForm(offering: Offering): CheckoutState['form'] {
  const link = useLocalSearchParams<Partial<Record<keyof Picks, string>>>();
  const [start] = useState(() => startingValues(offering, link));
  const form = useSchemaForm(checkoutForm(offering), start);
  const { title } = offering;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values: changed }) => name && saveDraft({ ...changed, title }),
      }),
    [form, title],
  );
  return form;
}

export function useCheckout(offering: Offering): CheckoutState {
  const form = useDraftedForm(offering);
  const values = useWatch({ control: form.control, compute: (all: CheckoutValues) => all });
  const today = useSaleDay();
  const sale = saleOf(offering, values);
  const [agreed, setAgreed] = useState(offering);
  const changes = termChanges(agreed, offering, values);
  const party = useCheckoutParty(offering, values, sale);
  const { people, travellers, problems } = party;

  const ticked = people.data ? travellers : (values.travellerIds ?? []);
  const quantity = countsTravellers(offering.unit) ? ticked.length : values.quantity;
  const { priceIdr } = sale.quote ?? offering;
  const totalIdr = orderTotalIdr(priceIdr, quantity);
  const deposit = sale.quote && depositOffer(offering, sale.quote, today);
  const byDeposit = values.plan === 'full' ? undefined : deposit;
  const dueIdr = byDeposit ? orderTotalIdr(byDeposit.depositIdr, quantity) : totalIdr;
  const payment = usePaymentMethod(values.paymentMethod, dueIdr);

  const slotTrouble = troubleWith(offering, sale, quantity, today);
  const placing = usePlaceOrder(offering);
  const unanswered = useLostCheckouts().some(({ offeringId }) => offeringId === offering.id);
  const [hold, bookAnother] = useOpenHold(sale, values.pilgrimId);
  const sent = placing.isPending || placing.isSuccess || unanswered;
  const openHold = sent ? undefined : hold;
  const obstacles: [Obstacle, boolean][] = [
    ['unanswered', unanswered],
    ['held', openHold !== undefined],
    ['undated', slotTrouble === 'undated'],
    ['slot', slotTrouble !== undefined],
    ['terms', changes.length > 0],
    ['nobody', travellers.length === 0],
    ['travellers', travellers.length > MAX_QUANTITY || travellers.some(({ alreadyBooked }) => alreadyBooked)],
    ['documents', problems.length > 0],
    ['balance', !payment.covered],
  ];

  function pick(picks: Partial<Picks>): void {
    for (const [name, value] of Object.entries(picks)) form.setValue(name as keyof Picks, value);
    router.setParams(picks);
  }

  return {
    ...sale,
    ...party,
    ...{ offering, form, values, pick, slotTrouble, changes, placing, sent, openHold, bookAnother },
    ...{ quantity, priceIdr, totalIdr, deposit, dueIdr, payment },
    plan: byDeposit ? 'deposit' : 'full',
    acceptChanges: () => setAgreed(offering),
    obstacle: obstacles.find(([, applies]) => applies)?.[0],
  };
}
