import { z } from 'zod';
import { byId, flag, id } from '../fields';
import { MAX_OFFERING_SLOTS, newSlot, offeringDetails, seasonDays, slotFields } from '../offering-forms';
import { offering, slot } from '../offerings';
import type { RouteTable } from '../route';

const statusChange = { method: 'POST', access: 'partner', input: byId, output: offering } as const;

export const partnerOfferingsRoutes = {
  createOffering: {
    method: 'POST',
    path: '/partner/offerings',
    summary: "Saves a draft in the partner's category",
    access: 'partner',
    changes: ['offerings'],
    input: offeringDetails.extend({ slots: z.array(newSlot).max(MAX_OFFERING_SLOTS) }),
    output: offering,
    creates: true,
  },
  updateOffering: {
    method: 'PATCH',
    path: '/partner/offerings/:id',
    summary: 'Updates the given fields. Existing orders keep their original terms',
    access: 'partner',
    changes: ['offerings'],
    input: offeringDetails.partial().extend({
      id,
      /** What the editor saw in the fields that are sent. If one now holds a third value, the answer is `edited_meanwhile`. */
      seen: offeringDetails.partial().optional(),
    }),
    output: offering,
  },
  publishOffering: {
    ...statusChange,
    path: '/partner/offerings/:id/publish',
    summary: 'Puts a draft or an archived offering in the catalog',
    changes: ['offerings'],
  },
  archiveOffering: {
    ...statusChange,
    path: '/partner/offerings/:id/archive',
    summary: 'Archives an offering. Its orders continue',
    changes: ['offerings'],
  },
  updateSlot: {
    method: 'PATCH',
    path: '/partner/slots/:id',
    summary: "Changes a slot's quota, closes or reopens its sales, or moves it while nothing is booked",
    access: 'partner',
    changes: ['offerings'],
    input: slotFields.extend({ closed: flag }).partial().extend({ id }),
    output: slot,
  },
  setSeasonDays: {
    method: 'PUT',
    path: '/partner/slots/:id/days',
    summary: 'Sets a lower quota or a surcharge for some days of a season',
    access: 'partner',
    changes: ['offerings'],
    input: seasonDays.safeExtend({ id }),
    output: slot,
  },
  deleteSlot: {
    method: 'DELETE',
    path: '/partner/slots/:id',
    summary: 'Removes a slot on which nothing is booked',
    access: 'partner',
    changes: ['offerings'],
    input: byId,
  },
} as const satisfies RouteTable;
