import type { ReactElement } from 'react';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { TripScreen } from '@/components/trip/schedule/TripScreen';
import { useUser } from '@/hooks/use-session';

export default function ScheduleScreen(): ReactElement {
  const user = useUser();
  return <RequireBooker>{user && <TripScreen user={user} />}</RequireBooker>;
}
