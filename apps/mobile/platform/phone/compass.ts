import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import type { Compass } from '../types/compass';

/** The Earth's field lies between these everywhere. Anything else is metal or a magnet. */
const EARTH_MICROTESLA = { least: 20, most: 70 };
/** Of expo-location's four levels, the first that is good to 35°. */
const FAIR_ACCURACY = 2;
const NO_TRUE_HEADING_YET = -1;
const FIELD_EVERY_MS = 1000;

export const compass: Compass = {
  async watch(listener) {
    if (!(await Magnetometer.isAvailableAsync())) throw new Error('This phone has no magnetometer');
    let strayField = false;
    const headings = await watchHeadingAsync(({ trueHeading, accuracy }) => {
      if (trueHeading !== NO_TRUE_HEADING_YET)
        listener({ heading: trueHeading, disturbed: strayField || accuracy < FAIR_ACCURACY });
    });
    Magnetometer.setUpdateInterval(FIELD_EVERY_MS);
    const field = Magnetometer.addListener(({ x, y, z }) => {
      const strength = Math.hypot(x, y, z);
      strayField = strength < EARTH_MICROTESLA.least || strength > EARTH_MICROTESLA.most;
    });
    return () => {
      headings.remove();
      field.remove();
    };
  },
};
