import { calendarEvents } from '@sesafar/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useSaveFile } from '@/hooks/account/use-private-files';
import type { PlannedOrder } from '@/lib/planned-order';
import { toastError } from '@/lib/toast-error';
import { toast } from '@/stores/toasts';

interface Trip {
  pilgrim: { id: string; name: string };
  orders: PlannedOrder[];
}

/** Writes to a phone's calendar. A browser, or a phone that does not allow it, gets an .ics file. */
export function useAddToCalendar(): UseMutationResult<undefined, Error, Trip> {
  const { t } = useTranslation('schedule');
  const { writeCalendar } = useServices();
  const file = useSaveFile();
  return useMutation<undefined, Error, Trip>({
    async mutationFn({ pilgrim: { id, name }, orders }) {
      if (writeCalendar) {
        const written = await writeCalendar(t('calendar.signature', { name }), calendarEvents(orders));
        toast(t(written ? 'calendar.added' : 'calendar.denied'));
        if (written) return;
      }
      await file.mutateAsync({
        title: t('title'),
        mediaType: 'text/calendar',
        download: (api) => api.getCalendarFile({ pilgrimId: id }),
      });
    },
    onError: toastError,
  });
}
