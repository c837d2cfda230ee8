import type { Handlers } from '../../http/handler';
import { faqEditor, listFaq, raiseFaqEntry } from './entries';

export const faqHandlers = {
  listFaq,
  addFaqEntry: faqEditor.add,
  updateFaqEntry: faqEditor.update,
  raiseFaqEntry,
  deleteFaqEntry: faqEditor.delete,
} satisfies Partial<Handlers>;
