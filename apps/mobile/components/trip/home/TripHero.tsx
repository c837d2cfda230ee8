import { sizes, space } from '@sesafar/design-tokens';
import { cityOn } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { art } from '@/assets/art';
import { Picture, useWide } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';

const flight = { source: art.flightDusk, contentPosition: { top: '36%' } } as const;
const pictures = {
  makkah: { source: art.kaabaDay, contentPosition: { top: '55%' } },
  madinah: { source: art.nabawiDusk, contentPosition: { top: '38%' } },
  jeddah: flight,
} as const;

/** Today's city, or the flight before and after. The trip's card overlaps its lower edge. */
export function TripHero({ trip }: { trip: ShownTrip }): ReactElement {
  const city = trip.phase === 'during' ? cityOn(trip, trip.today, trip.focus.id) : 'makkah';
  return (
    <View style={styles.overlapped}>
      <Picture
        {...(trip.phase === 'after' ? flight : pictures[city ?? 'makkah'])}
        height={useWide() ? sizes.map : sizes.hero - space.xl}
        radius="none"
      />
    </View>
  );
}

const styles = StyleSheet.create({ overlapped: { marginBottom: -(space.lg + space.xxl) } });
