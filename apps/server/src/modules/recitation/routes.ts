import type { Handlers } from '../../http/handler';

export const recitationHandlers = {
  getRecitation: async ({ settings }) => settings.recitation,
} satisfies Partial<Handlers>;
