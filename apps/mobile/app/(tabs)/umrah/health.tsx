import type { ReactElement } from 'react';
import { Scroll, TwoPanes } from '@/components/ui';
import { EmergencyNumbers } from '@/components/umrah/emergency/EmergencyNumbers';
import { HeatGuidance } from '@/components/umrah/health/HeatGuidance';
import { Vaccinations } from '@/components/umrah/health/Vaccinations';

export default function HealthTab(): ReactElement {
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
