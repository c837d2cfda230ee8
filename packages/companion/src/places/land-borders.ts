import type { Position } from '@sesafar/rules';

interface Outline {
  lngs: number[];
  lats: number[];
}

// From country-coder (ISC), which draws a border closely only where people live.
const eastMalaysia: Outline = {
  lngs: [
    109.828, 109.626, 109.538, 109.579, 109.664, 109.664, 110.354, 110.492, 110.624, 111.23, 111.554, 111.828, 111.946,
    112.157, 112.213, 112.486, 113.021, 113.014, 113.647, 114.038, 114.579, 114.807, 114.807, 115.172, 115.113, 115.537,
    115.583, 115.902, 117.258, 117.473, 117.676, 118.065, 118.06, 110.3,
  ],
  lats: [
    2.868, 1.992, 1.918, 1.806, 1.8, 1.604, 0.989, 0.881, 0.873, 1.083, 0.979, 0.993, 1.12, 1.17, 1.441, 1.565, 1.578,
    1.428, 1.239, 1.448, 1.5, 1.924, 2.217, 2.497, 2.829, 3.148, 3.935, 4.377, 4.351, 4.189, 4.165, 4.166, 5, 5,
  ],
};
const timorLeste: Outline = {
  lngs: [
    124.467, 124.94, 124.977, 125.118, 125.186, 125.189, 125.094, 125.04, 124.979, 125.09, 125.681, 127.552, 127.421,
    125.877, 125.585, 124.923, 124.335, 124.046, 124.043, 124.105, 124.145, 124.212, 124.281, 124.281, 124.353, 124.353,
    124.386, 124.46,
  ],
  lats: [
    -9.13, -8.856, -9.081, -8.964, -9.031, -9.164, -9.197, -9.171, -9.193, -9.464, -9.852, -9.051, -8.225, -8.318,
    -7.953, -8.759, -9.114, -9.227, -9.342, -9.412, -9.423, -9.369, -9.422, -9.505, -9.485, -9.43, -9.358, -9.303,
  ],
};

const borneo = { south: 0.6, north: 4.45, neighbour: eastMalaysia, abroad: 'Asia/Kuching' };
const timor = { south: -9.7, north: -7.5, neighbour: timorLeste, abroad: 'Asia/Dili' };
const borderlands = [
  { ...borneo, west: 109.3, east: 114.2, home: 'Asia/Jakarta' },
  { ...borneo, west: 114.2, east: 118.06, home: 'Asia/Makassar' },
  { ...timor, west: 123.9, east: 125.4, home: 'Asia/Makassar' },
  { ...timor, west: 125.4, east: 128.3, home: 'Asia/Jayapura' },
];

/** A line due east from inside crosses the outline an odd number of times. */
function isInside({ lat, lng }: Position, { lngs, lats }: Outline): boolean {
  const crossed = lngs.filter((fromLng, index) => {
    const [fromLat = 0, toLng = 0, toLat = 0] = [lats[index], lngs.at(index - 1), lats.at(index - 1)];
    return fromLat > lat !== toLat > lat && lng < fromLng + ((toLng - fromLng) * (lat - fromLat)) / (toLat - fromLat);
  });
  return crossed.length % 2 === 1;
}

/** Corrects a zone that was guessed from the wrong side of Indonesia's border with Malaysia or Timor-Leste. */
export function onOwnSideOfBorder(here: Position, guessed: string): string {
  const { lat, lng } = here;
  const land = borderlands.find(
    ({ south, north, west, east }) => lat > south && lat < north && lng >= west && lng < east,
  );
  if (!land) return guessed;
  if (isInside(here, land.neighbour)) return land.abroad;
  return guessed === land.abroad ? land.home : guessed;
}
