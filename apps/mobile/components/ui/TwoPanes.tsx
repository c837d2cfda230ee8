import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Layout';
import { useWide } from './use-wide';

interface TwoPanesProps {
  lead: ReactNode;
  /** Sets the shorter side against the middle of the longer. */
  centred?: boolean;
  children: ReactNode;
}

/** One column on a phone. On a desk, `lead` stands at the left of the rest. */
export function TwoPanes({ lead, centred, children }: TwoPanesProps): ReactElement {
  const wide = useWide();
  const beside = centred ? 'center' : 'start';
  const Frame = wide ? Row : Column;
  return (
    <Frame gap={wide ? 'xl' : 'lg'} align={wide ? beside : 'stretch'}>
      <Column grow={wide} gap="lg">
        {lead}
      </Column>
      <Column grow={wide} gap="lg">
        {children}
      </Column>
    </Frame>
  );
}
