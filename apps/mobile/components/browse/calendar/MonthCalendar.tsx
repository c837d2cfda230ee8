import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { Bundled, Card, Skeleton } from '@/components/ui';
import { useBundled } from '@/hooks/use-bundled';
import type { MonthCalendarProps } from './calendar-props';

/** One month at a time, with a note under each day. A browser fetches the library on first use. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const grid = useBundled(['calendar'], () => import('./CalendarGrid'));
  return (
    <Card padding="xs">
      <Bundled query={grid} skeleton={<Skeleton height={sizes.dial} />}>
        {({ CalendarGrid }) => <CalendarGrid {...props} />}
      </Bundled>
    </Card>
  );
}
