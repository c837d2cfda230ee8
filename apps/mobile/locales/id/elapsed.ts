import type { elapsed as en } from '../en/elapsed';

export const elapsed: typeof en = {
  today: 'Hari ini',
  yesterday: 'Kemarin',
  minutes: '{{minutes}}\u00a0menit',
  hours: '{{hours}}\u00a0jam',
  days: '{{days}}\u00a0hari',
};
