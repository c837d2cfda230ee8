import type { Handlers } from '../../http/handler';
import { addFaqEntry, deleteFaqEntry, listFaq, raiseFaqEntry, updateFaqEntry } from './entries';

export const faqHandlers = {
  listFaq,
  addFaqEntry,
  updateFaqEntry,
  raiseFaqEntry,
  deleteFaqEntry,
} satisfies Partial<Handlers>;
