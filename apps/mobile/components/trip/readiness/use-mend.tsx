import { isMendable } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { UploadSheet } from '@/components/account/documents/UploadSheet';
import { TravellerSheet } from '@/components/account/travellers/TravellerSheet';
import { paymentLink } from '@/components/order/orders/PayButton';
import { useTravellers } from '@/hooks/use-party';
import { isDocumentType } from '@/lib/document-standing';
import type { Check } from '@/lib/trip/readiness-words';

/** `mend` opens the form that settles a check, or else the page that tells more. Draw `sheet` once. */
export function useMend(): { mend: (check: Check) => void; sheet: ReactNode } {
  const [open, setOpen] = useState<Check>();
  const traveller = useTravellers().data?.find(({ id }) => id === open?.traveller.id);
  const onClose = (): void => setOpen(undefined);

  function mend(check: Check): void {
    const { order, finding } = check;
    if (order) router.push(finding === 'unpaid' ? paymentLink(order.id, false) : `/orders/${order.id}`);
    else if (isMendable(check)) setOpen(check);
    else router.push(`/documents?traveller=${check.traveller.id}`);
  }

  if (!open || !traveller) return { mend, sheet: null };
  return {
    mend,
    sheet: isDocumentType(open.step) ? (
      <UploadSheet traveller={traveller} type={open.step} onClose={onClose} />
    ) : (
      <TravellerSheet traveller={traveller} onClose={onClose} />
    ),
  };
}
