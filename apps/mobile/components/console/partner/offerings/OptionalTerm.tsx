import type { ReactElement, ReactNode } from 'react';
import { CardList, Column, SwitchRow } from '@/components/ui';

interface OptionalTermProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (on: boolean) => void;
  children: ReactNode;
}

/** A switch whose fields show only while it is on, so that a simple offering's form stays short. */
export function OptionalTerm({ children, ...toggle }: OptionalTermProps): ReactElement {
  return (
    <CardList>
      <SwitchRow {...toggle} />
      {toggle.value && <Column paddingY="md">{children}</Column>}
    </CardList>
  );
}
