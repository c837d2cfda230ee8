import type { ReactElement } from 'react';
import { PartnerGate } from '@/components/partner/PartnerGate';
import { ReviewsReceived } from '@/components/partner/ReviewsReceived';

export default function ReviewsReceivedScreen(): ReactElement {
  return <PartnerGate>{(partner) => <ReviewsReceived partner={partner} />}</PartnerGate>;
}
