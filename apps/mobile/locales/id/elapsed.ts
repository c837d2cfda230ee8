import type { elapsed as en } from '../en/elapsed';

export const elapsed: typeof en = {
  today: 'Hari ini',
  yesterday: 'Kemarin',
  minutes: '{{minutes}} menit',
  hours: '{{hours}} jam',
  days: '{{days}} hari',
};
