import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { Column, Grid } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';
import { ReadinessBanner } from './ReadinessBanner';
import { TravellerChecklist } from './TravellerChecklist';

export function TripReadiness({ trip }: { trip: ShownTrip }): ReactElement {
  return (
    <Column gap="lg">
      <ReadinessBanner trip={trip} />
      <Grid gap="xl" minItemWidth={widths.listPane} maxColumns={Math.max(1, trip.checklists.length)}>
        {trip.checklists.map((checklist) => (
          <TravellerChecklist key={checklist.traveller.id} checklist={checklist} trip={trip} />
        ))}
      </Grid>
    </Column>
  );
}
