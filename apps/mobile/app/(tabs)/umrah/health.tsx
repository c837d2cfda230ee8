import type { ReactElement } from 'react';
import { EmergencyNumbers } from '@/components/emergency/EmergencyNumbers';
import { HeatGuidance } from '@/components/health/HeatGuidance';
import { Vaccinations } from '@/components/health/Vaccinations';
import { Scroll, TwoPanes } from '@/components/ui';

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
