import type { TripOrder } from '@sesafar/contract';
import { isDocumentStep, isMendable } from '@sesafar/rules';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { UploadSheet } from '@/components/account/documents/UploadSheet';
import { TravellerSheet } from '@/components/account/travellers/TravellerSheet';
import { MinistrySheet } from '@/components/order/arrangements/MinistrySheet';
import { paymentLink } from '@/components/order/orders/PayButton';
import { useArrangements } from '@/hooks/order/use-arrangements';
import { useTravellers } from '@/hooks/use-party';
import { type ShownTrip, tripLink } from '@/lib/shown-trip';
import type { Check } from '@/lib/trip/readiness-words';
import { whenOnline } from '@/lib/when-online';
import { DeliveredVisa } from './DeliveredVisa';

interface MendSheetProps {
  check: Check;
  order?: TripOrder;
  onClose: () => void;
}

function MinistryDetails({ check, order, onClose }: Required<MendSheetProps>): ReactNode {
  const traveller = useArrangements(order).find(({ travellerId }) => travellerId === check.traveller.id);
  return traveller && <MinistrySheet orderId={order.id} traveller={traveller} onClose={onClose} />;
}

function MendSheet({ check, order, onClose }: MendSheetProps): ReactNode {
  const traveller = useTravellers().data?.find(({ id }) => id === check.traveller.id);
  if (!traveller) return null;
  if (order && check.step === 'visa') return <DeliveredVisa order={order} traveller={traveller} onClose={onClose} />;
  if (order) return <MinistryDetails check={check} order={order} onClose={onClose} />;
  if (isDocumentStep(check.step)) return <UploadSheet traveller={traveller} type={check.step} onClose={onClose} />;
  return <TravellerSheet traveller={traveller} onClose={onClose} />;
}

/** Gives nothing where a sheet settles it on the spot. */
function pageFor(check: Check, trip: ShownTrip): Href | undefined {
  const { finding, orderId, traveller } = check;
  if (finding === 'delivered' || finding === 'unregistered') return undefined;
  if (finding === 'no_bed') return tripLink(trip);
  if (orderId && finding === 'unpaid') return paymentLink(orderId, false);
  if (orderId) return finding === 'balance' ? `/orders/${orderId}/balance` : `/orders/${orderId}`;
  if (finding === 'others_not_ready' || finding === 'other_booking') return `/readiness?trip=${trip.id}`;
  // For these, a corrected date or number may do as well as a new file, and Documents offers both.
  const hasChoice = finding === 'depends_on_vaccine' || finding === 'same_number' || finding === 'expires_too_soon';
  return isMendable(check) && !hasChoice ? undefined : `/documents?traveller=${traveller.id}`;
}

/** `mend` opens the form that settles a check, or else the page that tells more. Draw `sheet` once. */
export function useMend(trip: ShownTrip): { mend: (check: Check) => void; sheet: ReactNode } {
  const [open, setOpen] = useState<Check>();

  function mend(check: Check): void {
    const page = pageFor(check, trip);
    if (page) router.navigate(page);
    else if (check.finding === 'unregistered') whenOnline(() => setOpen(check))();
    else setOpen(check);
  }

  const order = trip.orders.find(({ id }) => id === open?.orderId);
  return { mend, sheet: open && <MendSheet check={open} order={order} onClose={() => setOpen(undefined)} /> };
}
