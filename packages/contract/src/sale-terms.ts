import { z } from 'zod';
import {
  DEFAULT_DUE_DAYS,
  documentTypes,
  MAX_DUE_DAYS,
  MAX_FEE_TIERS,
  MAX_PRICE_IDR,
  roomSharings,
} from '@sesafar/rules';
import { count, problem, rupiah, setOf } from './fields';

export const extraIdr = rupiah(0, MAX_PRICE_IDR);
const daysBefore = count(0, MAX_DUE_DAYS);

const allDiffer = (values: unknown[]): boolean => new Set(values).size === values.length;

/** How an offering is priced, paid and cancelled, as its partner writes it. */
export const saleTermsForm = z
  .object({
    /** Of a package. Its own price is for `facts.roomSharing`, or else for a quad. */
    roomUpgrades: z
      .array(z.object({ room: z.enum(roomSharings), extraIdr }))
      .max(roomSharings.length)
      .refine((rooms) => allDiffer(rooms.map(({ room }) => room)), problem('repeated'))
      .overwrite((rooms) => [...rooms].sort((a, b) => a.extraIdr - b.extraIdr)),
    /** Of a hotel, transport or guide. Its slots are then seasons, and its price and quota are for one night or day. */
    daily: z.boolean(),
    /** For each unit. Null or 0 takes no deposit. */
    depositIdr: extraIdr.nullable().transform((amount) => amount || null),
    balanceDueDays: daysBefore,
    laterDocs: setOf(documentTypes),
    docsDueDays: daysBefore,
    cancelFees: z
      .array(z.object({ daysBefore, percent: count(0, 100) }))
      .max(MAX_FEE_TIERS)
      .overwrite((tiers) => [...tiers].sort((a, b) => b.daysBefore - a.daysBefore))
      .refine((tiers) => allDiffer(tiers.map((tier) => tier.daysBefore)), problem('repeated'))
      .refine(
        (tiers) => tiers.every(({ percent }, index) => percent >= (tiers[index - 1]?.percent ?? 0)),
        problem('fee_order'),
      ),
  })
  .partial();

/** The earliest first. */
export const feeTiers = z.array(z.object({ daysBefore: z.number(), percent: z.number() }));

export const saleTerms = z.object({
  roomUpgrades: z.array(z.object({ room: z.enum(roomSharings), extraIdr: z.number() })),
  daily: z.boolean(),
  depositIdr: z.number().nullable(),
  balanceDueDays: z.number(),
  laterDocs: z.array(z.enum(documentTypes)),
  docsDueDays: z.number(),
  cancelFees: feeTiers,
});
export type SaleTerms = z.output<typeof saleTerms>;

/** Those of an offering whose partner has chosen none. */
export const plainSaleTerms: SaleTerms = {
  roomUpgrades: [],
  daily: false,
  depositIdr: null,
  balanceDueDays: DEFAULT_DUE_DAYS,
  laterDocs: [],
  docsDueDays: DEFAULT_DUE_DAYS,
  cancelFees: [],
};
