import { type CalendarDate, dayInRiyadh, MINUTE_MS } from '@sesafar/rules';
import { useServerNow } from '@/hooks/use-server-now';

/** Today as the server counts it for sales, deposits and fees. */
export function useSaleDay(): CalendarDate {
  return dayInRiyadh(new Date(useServerNow(MINUTE_MS)));
}
