import type { ReactElement } from 'react';
import { Scroll, TwoPanes } from '@/components/ui';
import { EmergencyNumbers } from '@/components/umrah/emergency/EmergencyNumbers';
import { HeatGuidance } from './HeatGuidance';
import { Vaccinations } from './Vaccinations';

export function HealthTab(): ReactElement {
  return (
    <Scroll>
      <TwoPanes
        lead={
          <>
            <EmergencyNumbers />
            <Vaccinations />
          </>
        }
      >
        <HeatGuidance />
      </TwoPanes>
    </Scroll>
  );
}
