import type { ReactElement } from 'react';
import { Overview } from '@/components/partner/Overview';
import { PartnerGate } from '@/components/partner/PartnerGate';

export default function PartnerConsoleScreen(): ReactElement {
  return <PartnerGate>{(partner) => <Overview partner={partner} />}</PartnerGate>;
}
