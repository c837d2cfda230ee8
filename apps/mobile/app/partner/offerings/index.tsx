import type { ReactElement } from 'react';
import { MyOfferings } from '@/components/listing/MyOfferings';
import { PartnerGate } from '@/components/partner/PartnerGate';

export default function MyOfferingsScreen(): ReactElement {
  return <PartnerGate>{() => <MyOfferings />}</PartnerGate>;
}
