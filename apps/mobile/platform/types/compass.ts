export interface CompassReading {
  /** Where the top of the phone points, in degrees clockwise from true north. */
  heading: number;
  /** The sensor needs calibrating, or there is metal or a magnet nearby. */
  disturbed: boolean;
}

export interface Compass {
  /** Needs the location permission. Gives how to stop, and rejects on a phone that has no magnetometer. */
  watch: (listener: (reading: CompassReading) => void) => Promise<() => void>;
}
