import type { ReactElement } from 'react';
import { CardList, ListRow } from '@/components/ui';
import { type Destination, useDestination } from './destinations';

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
