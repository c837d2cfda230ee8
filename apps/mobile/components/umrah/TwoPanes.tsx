import type { ReactElement, ReactNode } from 'react';
import { Column, Row, useWide } from '@/components/ui';

/** One column on a phone. On a desk, `lead` stands at the left of the rest. */
export function TwoPanes({ lead, children }: { lead: ReactNode; children: ReactNode }): ReactElement {
  const wide = useWide();
  const Frame = wide ? Row : Column;
  return (
    <Frame gap={wide ? 'xl' : 'lg'} align={wide ? 'start' : 'stretch'}>
      <Column grow={wide} gap="lg">
        {lead}
      </Column>
      <Column grow={wide} gap="lg">
        {children}
      </Column>
    </Frame>
  );
}
