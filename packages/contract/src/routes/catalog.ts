import { z } from 'zod';
import { operatorSettings } from '../admin';
import { catalogFilters, catalogSorts } from '../catalog-filters';
import { byId, id, pageOf, pageQuery, problem } from '../fields';
import { offering, offeringCard, pictureSizes, review } from '../offerings';
import { download, type RouteTable } from '../route';

export const catalogRoutes = {
  listOfferings: {
    method: 'GET',
    path: '/offerings',
    summary: 'The offerings on sale that pass every filter, and their number',
    access: 'public',
    reads: ['offerings', 'seats'],
    input: catalogFilters
      .extend({ ...pageQuery.shape, sort: z.enum(catalogSorts).default('soonest') })
      .refine(({ date, dateTo }) => !date || !dateTo || date <= dateTo, problem('date_order', 'dateTo')),
    output: pageOf(offeringCard).extend({ total: z.number() }),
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
    summary: 'An offering with its slots. It still opens after leaving the catalog, but never as a draft',
    access: 'public',
    reads: ['offerings', 'seats'],
    input: byId,
    output: offering,
  },
  getOfferingPhoto: {
    method: 'GET',
    path: '/offerings/:id/photos/:key',
    summary: "One of an offering's photos, which may be cached for good",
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
    summary: 'Reviews, newest first. `starCounts` counts those with one star to those with five',
    access: 'public',
    reads: ['reviews'],
    input: pageQuery.extend({ id }),
    output: pageOf(review).extend({ starCounts: z.array(z.number()) }),
  },
  listSavedOfferings: {
    method: 'GET',
    path: '/saved-offerings',
    summary: 'Saved offerings, the latest first. A page of 100 holds them all',
    access: 'user',
    reads: ['savedOfferings'],
    input: pageQuery,
    output: pageOf(offeringCard),
  },
  saveOffering: {
    method: 'PUT',
    path: '/saved-offerings/:id',
    summary: 'Saves an offering to the account, or answers `limit_reached`',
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
