import { faqDetails, faqEntry } from '../faq';
import { byId, id, pageOf } from '../fields';
import type { RouteTable } from '../route';

export const faqRoutes = {
  listFaq: {
    method: 'GET',
    path: '/faq',
    summary: 'Every question and answer, in both languages',
    access: 'public',
    reads: ['faq'],
    output: pageOf(faqEntry),
  },
  addFaqEntry: {
    method: 'POST',
    path: '/admin/faq',
    summary: 'Adds a question at the end of its topic',
    access: 'admin',
    changes: ['faq'],
    input: faqDetails,
    output: faqEntry,
    creates: true,
  },
  updateFaqEntry: {
    method: 'PUT',
    path: '/admin/faq/:id',
    summary: 'Updates a question and its answer',
    access: 'admin',
    changes: ['faq'],
    input: faqDetails.extend({ id }),
    output: faqEntry,
  },
  raiseFaqEntry: {
    method: 'POST',
    path: '/admin/faq/:id/raise',
    summary: 'Moves a question one place up in its topic',
    access: 'admin',
    changes: ['faq'],
    input: byId,
    once: true,
  },
  deleteFaqEntry: {
    method: 'DELETE',
    path: '/admin/faq/:id',
    summary: 'Deletes a question',
    access: 'admin',
    changes: ['faq'],
    input: byId,
  },
} as const satisfies RouteTable;
