import type { ReactElement } from 'react';
import { OfferingEditor } from '@/components/listing/OfferingEditor';
import { PartnerGate } from '@/components/partner/PartnerGate';

export default function NewOfferingScreen(): ReactElement {
  return <PartnerGate>{(partner) => <OfferingEditor partner={partner} />}</PartnerGate>;
}
