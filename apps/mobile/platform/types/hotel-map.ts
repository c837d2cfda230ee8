import type { Position } from '@sesafar/rules';

interface Place extends Position {
  name: string;
}

/** A street map that fills its parent. */
export interface HotelMapProps {
  hotel: Place;
  mosque: Place;
}
