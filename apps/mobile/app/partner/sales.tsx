import type { ReactElement } from 'react';
import { PartnerGate } from '@/components/partner/PartnerGate';
import { Sales } from '@/components/partner/Sales';

export default function SalesScreen(): ReactElement {
  return <PartnerGate>{() => <Sales />}</PartnerGate>;
}
