import { z } from 'zod';
import { bareCode, MAX_PRICE_IDR, MAX_QUANTITY, paymentMethods, paymentPlans, roomSharings } from '@sesafar/rules';
import { documentProblem } from './documents';
import { calendarDate, clockTime, count, id, ifStated, line, optionalText, phone, problem, rupiah } from './fields';

export const orderAmount = rupiah(0, MAX_PRICE_IDR * MAX_QUANTITY);
export const paidAmount = rupiah(1, MAX_PRICE_IDR * MAX_QUANTITY);

export const travellerIds = z
  .array(id)
  .min(1)
  .max(MAX_QUANTITY)
  .refine((ids) => new Set(ids).size === ids.length, 'Names a traveller twice');

const flightNo = z
  .string()
  .max(20)
  .overwrite(bareCode)
  .refine((number) => /^[A-Z0-9]{2,3}\d{1,4}[A-Z]?$/.test(number), problem('flight_no'));

/** Where and when a driver or a guide finds the party. */
export const meetingForm = z.object({
  place: ifStated(line(200)),
  /** On the clock at that place. */
  time: ifStated(clockTime),
  phone: ifStated(phone),
  flightNo: ifStated(flightNo),
});
export type Meeting = z.output<typeof meetingForm>;

/** Of a daily offering: check-in and check-out, or a ride's or guide's first and last day. */
export const pickedDays = { startDate: ifStated(calendarDate), endDate: ifStated(calendarDate) };

export const checkout = z.object({
  offeringId: id,
  slotId: id,
  travellerIds,
  quantity: count(1, MAX_QUANTITY),
  paymentMethod: z.enum(paymentMethods),
  notes: optionalText(1000).default(''),
  /** The pilgrim whom a family member books for. */
  pilgrimId: id.optional(),
  room: ifStated(z.enum(roomSharings)),
  ...pickedDays,
  plan: ifStated(z.enum(paymentPlans)),
  meeting: meetingForm.optional(),
  /** The total that the booker saw. `price_changed` gives the new one as `details.totalIdr`. */
  expectedTotalIdr: orderAmount.optional(),
  /** Of the slot as the booker saw it. If it has changed, nothing is booked. */
  termsVersion: z.string().trim().max(100).optional(),
  /** Whether the booker lets the partner have the travellers' passport details. Left out, it is yes where documents are required. */
  sharesDetails: z.boolean().optional(),
});
export type Checkout = z.output<typeof checkout>;

export const checkoutTraveller = z.object({
  id: z.string(),
  name: z.string(),
  kinship: z.string(),
  /** The booker manages the documents of `self` and `care`, and never those of `family`. */
  tie: z.enum(['self', 'care', 'family']),
  problems: z.array(documentProblem),
  /** They lack a document that is due later, which does not block the checkout. */
  documentsFollow: z.boolean().optional(),
  /** They are on another active per-person order for this slot. */
  alreadyBooked: z.boolean(),
});
export type CheckoutTraveller = z.output<typeof checkoutTraveller>;
