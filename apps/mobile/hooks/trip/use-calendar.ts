import type { Trip } from '@sesafar/contract';
import { calendarEvents } from '@sesafar/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useSaveFile } from '@/hooks/account/use-private-files';

import { toastError } from '@/lib/toast-error';
import { partsOf } from '@/lib/trip/trip-words';
import { toast } from '@/stores/toasts';

interface Schedule {
  pilgrim: { id: string; name: string };
  /** All of theirs, because whatever was written before is replaced. */
  trips: Trip[];
}

/** Writes to a phone's calendar. A browser, or a phone that does not allow it, gets an .ics file. */
export function useAddToCalendar(): UseMutationResult<undefined, Error, Schedule> {
  const { t } = useTranslation('schedule');
  const { writeCalendar } = useServices();
  const file = useSaveFile();
  return useMutation<undefined, Error, Schedule>({
    async mutationFn({ pilgrim: { id, name }, trips }) {
      if (writeCalendar) {
        const written = await writeCalendar(t('calendar.signature', { name }), calendarEvents(trips.flatMap(partsOf)));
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
