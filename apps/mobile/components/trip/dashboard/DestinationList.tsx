import type { ReactElement } from 'react';
import { type Destination, useDestination } from '@/components/account/destinations';
import { CardList, ListRow } from '@/components/ui';

export function DestinationList({ destinations }: { destinations: Destination[] }): ReactElement {
  const destination = useDestination();
  return (
    <CardList variant="outlined">
      {destinations.map((name) => (
        <ListRow key={name} {...destination(name)} />
      ))}
    </CardList>
  );
}
