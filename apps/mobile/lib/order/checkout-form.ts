import { calendarDate, checkout, meetingForm, type Meeting, type Offering, problem } from '@sesafar/contract';
import { formatPhone, paymentPlans, roomSharings } from '@sesafar/rules';
import { z } from 'zod';
import { findDraft } from '@/stores/checkout-drafts';
import { useSession } from '@/stores/session';

const fields = checkout.pick({ offeringId: true, paymentMethod: true, pilgrimId: true }).extend({
  /** Empty until a date is chosen. */
  slotId: z.string(),
  room: z.enum(roomSharings).optional(),
  startDate: z.string().optional(),
  endDate: z.string().optional(),
  plan: z.enum(paymentPlans).optional(),
  /** Left out until the booker says who goes. */
  travellerIds: z.array(z.string()).optional(),
  quantity: z.number(),
  meeting: meetingForm,
  notes: checkout.shape.notes.unwrap(),
  consents: z.boolean(),
});
export type CheckoutValues = z.input<typeof fields>;
export type SentValues = z.output<typeof fields>;

/** What a checkout's link names, beside its offering. */
export type Picks = Pick<CheckoutValues, 'slotId' | 'room' | 'startDate' | 'endDate'>;

/** What a driver or a guide must be told. A slot with fixed dates may keep the partner's own hour. */
export function meetingNeeds({ category, daily, facts }: Offering): (keyof Meeting)[] {
  if (category !== 'transport' && category !== 'guide') return [];
  const needed = { place: true, time: daily, flightNo: facts.airportPickup, phone: true };
  return meetingForm.keyof().options.filter((name) => needed[name]);
}

/** The partner gets the travellers' passport details, now or later, so the booker must agree. */
export function asksForDetails({ requiredDocs, laterDocs }: Offering): boolean {
  return requiredDocs.length + laterDocs.length > 0;
}

export function checkoutForm(offering: Offering): z.ZodType<SentValues, CheckoutValues> {
  const meeting = meetingNeeds(offering).reduce(
    (schema, name) => schema.refine((given) => given[name], { ...problem('required', name), when: () => true }),
    meetingForm,
  );
  return fields.extend({ meeting });
}

export function checkoutLink({
  offeringId,
  slotId,
  room,
  startDate,
  endDate,
}: Picks & { offeringId: string }): `/checkout?${string}` {
  const named = Object.entries({ offeringId, slotId, room, startDate, endDate }).filter(([, value]) => value);
  return `/checkout?${named.map((pair) => pair.join('=')).join('&')}`;
}

/** The link outranks the draft. With neither, a date is chosen only where there is no other. */
export function startingValues(offering: Offering, link: Partial<Record<keyof Picks, string>>): CheckoutValues {
  const draft = findDraft(offering.id);
  const [first, second] = offering.slots.filter(({ onSale }) => onSale);
  const phone = meetingNeeds(offering).length > 0 && useSession.getState().user?.phone;
  const linked = {
    room: roomSharings.find((room) => room === link.room),
    startDate: calendarDate.safeParse(link.startDate).data,
    endDate: calendarDate.safeParse(link.endDate).data,
  };
  return {
    offeringId: offering.id,
    quantity: 1,
    paymentMethod: 'gateway',
    notes: '',
    consents: false,
    ...draft,
    ...((link.slotId ?? link.startDate ?? link.room) && linked),
    slotId: link.slotId ?? draft?.slotId ?? (second ? undefined : first?.id) ?? '',
    meeting: { place: '', time: '', flightNo: '', phone: phone ? formatPhone(phone) : '', ...draft?.meeting },
  };
}
