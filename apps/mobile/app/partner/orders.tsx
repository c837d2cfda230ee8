import type { ReactElement } from 'react';
import { IncomingOrders } from '@/components/partner/IncomingOrders';
import { PartnerGate } from '@/components/partner/PartnerGate';

export default function IncomingOrdersScreen(): ReactElement {
  return <PartnerGate>{() => <IncomingOrders />}</PartnerGate>;
}
