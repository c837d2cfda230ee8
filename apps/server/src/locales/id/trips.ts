import type { Words } from '..';

export const trips: Words['trips'] = {
  calledOff: (title) => (title ? `Dibatalkan: ${title}` : 'Dibatalkan'),
};
