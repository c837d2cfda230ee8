import { type ComingTime, type DayTime, nextPrayer, type Place, type PrayerSettings } from '@sesafar/companion';
import { addDays, type CalendarDate } from '@sesafar/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/contexts/services';
import { prayerReminderKind } from '@/lib/umrah/prayer-reminders';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

export function usePrayerSettings(): Required<PrayerSettings> {
  return useLocalPrefs(useShallow(({ calcMethod, madhab }) => ({ calcMethod, madhab })));
}

export function useNextPrayer(place: Place, now: Date): ComingTime {
  const settings = usePrayerSettings();
  return useMemo(() => nextPrayer(place, now, settings), [place, now, settings]);
}

/** Gives the day whose Hijri date to show for a date, after the user's correction. */
export function useHijriCorrection(): (date: CalendarDate) => CalendarDate {
  const days = useLocalPrefs((prefs) => prefs.hijriOffsetDays);
  return (date) => addDays(date, days);
}

export interface ReminderSwitches {
  /** The times that will really ring. */
  on: DayTime[];
  /** The user wants a reminder, and the phone does not allow it. */
  refused: boolean;
  /** A reminder is on, and the phone may hold it back until `allowOnTime` is answered. */
  mayBeLate: boolean;
  toggle: (name: DayTime) => void;
  allowOnTime: () => void;
}

/** Gives nothing where there are no reminders, as in a browser. */
export function useReminderSwitches(): ReminderSwitches | undefined {
  const { reminders } = useServices();
  const wanted = useLocalPrefs((prefs) => prefs.reminders);
  const permitted = useQuery({
    queryKey: ['device', 'reminders'],
    queryFn: async () => ({ toRing: (await reminders?.isPermitted()) ?? false, onTime: reminders?.isPunctual() }),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const blocked = permitted.data?.toRing === false;
  const on = blocked ? [] : wanted;
  const toggling = useMutation({
    async mutationFn(name: DayTime) {
      const turnOn = !on.includes(name) && (await reminders?.askPermission(prayerReminderKind()));
      setPrefs((prefs) => ({
        reminders: [...prefs.reminders.filter((other) => other !== name), ...(turnOn ? [name] : [])],
      }));
      await permitted.refetch();
    },
  });
  const allowing = useMutation({
    mutationFn: async () => reminders?.askToBePunctual(),
    onSettled: () => permitted.refetch(),
  });
  return (
    reminders && {
      on,
      refused: blocked && (toggling.isSuccess || wanted.length > 0),
      mayBeLate: on.length > 0 && permitted.data?.onTime === false,
      toggle: toggling.mutate,
      allowOnTime: () => allowing.mutate(),
    }
  );
}
