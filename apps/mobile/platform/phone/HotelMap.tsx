import { colors } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { HotelMapProps } from '../types/hotel-map';

/** About 400 m, so that a hotel next to the mosque still shows its streets. */
const LEAST_SPAN_DEGREES = 0.004;

function span(one: number, other: number): number {
  return Math.max(LEAST_SPAN_DEGREES, 2 * Math.abs(one - other));
}

export function HotelMap({ hotel, mosque }: HotelMapProps): ReactElement {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // A map that pans would catch the finger that scrolls the page.
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      initialRegion={{
        latitude: (hotel.lat + mosque.lat) / 2,
        longitude: (hotel.lng + mosque.lng) / 2,
        latitudeDelta: span(hotel.lat, mosque.lat),
        longitudeDelta: span(hotel.lng, mosque.lng),
      }}
    >
      <Marker title={hotel.name} coordinate={{ latitude: hotel.lat, longitude: hotel.lng }} />
      <Marker title={mosque.name} coordinate={{ latitude: mosque.lat, longitude: mosque.lng }} pinColor={colors.good} />
    </MapView>
  );
}
