import type { ReactElement } from 'react';
import { CardList, ListRow } from '@/components/ui';
import { type Place, usePlace } from './places';

export function PlaceList({ places }: { places: Place[] }): ReactElement {
  const place = usePlace();
  return (
    <CardList variant="outlined">
      {places.map((name) => (
        <ListRow key={name} {...place(name)} />
      ))}
    </CardList>
  );
}
