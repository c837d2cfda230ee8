import type { ReactElement } from 'react';
import { Quota } from '@/components/departures/Quota';
import { PartnerGate } from '@/components/partner/PartnerGate';

export default function QuotaScreen(): ReactElement {
  return <PartnerGate>{() => <Quota />}</PartnerGate>;
}
