import { z } from 'zod';
import { categories } from '@sesafar/rules';
import { operatorSettings } from '../admin';
import { catalogFilters, catalogSorts } from '../catalog-filters';
import { byId, id, pageOf, pageQuery, problem } from '../fields';
import { offering, offeringCard, pictureSizes, review } from '../offerings';
import { download, type RouteTable } from '../route';

const inOrder = (from?: string, to?: string): boolean => !from || !to || from <= to;

export const catalogRoutes = {
  listOfferings: {
    method: 'GET',
    path: '/offerings',
    summary: 'The offerings on sale that match every filter, and their total count',
    access: 'public',
    reads: ['offerings', 'seats'],
    input: catalogFilters
      .extend({
        ...pageQuery.shape,
        /** Without it, a search lists its best matches first, and anything else is `soonest`. */
        sort: z.enum(catalogSorts).optional(),
      })
      .refine(({ date, dateTo }) => inOrder(date, dateTo), problem('date_order', 'dateTo'))
      .refine(({ departFrom, departTo }) => inOrder(departFrom, departTo), problem('date_order', 'departTo'))
      .refine(({ checkIn, checkOut }) => inOrder(checkIn, checkOut), problem('date_order', 'checkOut'))
      .refine(({ checkIn, checkOut }) => checkIn ?? !checkOut, problem('required', 'checkIn')),
    output: pageOf(offeringCard).extend({
      total: z.number(),
      /** Nothing matches every word of `q`, and these match the most of them. */
      nearest: z.boolean(),
      /** On the first page of a search in one category: the others in which `q` alone finds something, the best first. */
      elsewhere: z.array(z.object({ category: z.enum(categories), total: z.number() })),
    }),
  },
  listDepartureCities: {
    method: 'GET',
    path: '/departure-cities',
    summary: 'The cities that packages on sale leave from, the busiest first',
    access: 'public',
    reads: ['offerings'],
    output: pageOf(z.object({ name: z.string(), offerings: z.number() })),
  },
  getOffering: {
    method: 'GET',
    path: '/offerings/:id',
    summary: 'An offering with its slots, even if no longer on sale. Drafts are not returned',
    access: 'public',
    reads: ['offerings', 'seats'],
    input: byId,
    output: offering,
  },
  getOfferingPhoto: {
    method: 'GET',
    path: '/offerings/:id/photos/:key',
    summary: "An offering's photo, cacheable indefinitely",
    access: 'public',
    input: byId.extend({ key: id, size: z.enum(pictureSizes).default('full') }),
    output: download,
  },
  listSimilarOfferings: {
    method: 'GET',
    path: '/offerings/:id/similar',
    summary: 'A few offerings with seats in the same category and city, nearest in price',
    access: 'public',
    reads: ['offerings'],
    input: byId,
    output: pageOf(offeringCard),
  },
  listOfferingReviews: {
    method: 'GET',
    path: '/offerings/:id/reviews',
    summary: 'Reviews, newest first. `starCounts` is the number of reviews for each rating, from one star to five',
    access: 'public',
    reads: ['reviews'],
    input: pageQuery.extend({ id }),
    output: pageOf(review).extend({ starCounts: z.array(z.number()) }),
  },
  listSavedOfferings: {
    method: 'GET',
    path: '/saved-offerings',
    summary: 'Saved offerings, newest first. They all fit in a page of 100',
    access: 'user',
    reads: ['savedOfferings'],
    input: pageQuery,
    output: pageOf(offeringCard),
  },
  saveOffering: {
    method: 'PUT',
    path: '/saved-offerings/:id',
    summary: 'Saves an offering to the account, or returns `limit_reached`',
    access: 'user',
    changes: ['savedOfferings'],
    input: byId,
  },
  unsaveOffering: {
    method: 'DELETE',
    path: '/saved-offerings/:id',
    summary: 'Takes an offering off the saved list',
    access: 'user',
    changes: ['savedOfferings'],
    input: byId,
  },
  getOperatorSettings: {
    method: 'GET',
    path: '/admin/settings',
    summary: "The operator's settings",
    access: 'admin',
    reads: ['settings'],
    output: operatorSettings,
  },
  updateOperatorSettings: {
    method: 'PATCH',
    path: '/admin/settings',
    summary: "Changes the operator's settings",
    access: 'admin',
    changes: ['settings', 'offerings'],
    input: operatorSettings.partial(),
    output: operatorSettings,
  },
} as const satisfies RouteTable;
