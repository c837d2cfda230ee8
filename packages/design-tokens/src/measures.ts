export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radii = { none: 0, tag: 6, control: 8, banner: 12, sheet: 16, round: 999 } as const;
export type Radius = keyof typeof radii;

export const strokes = { hairline: 1, outline: 2 } as const;

export const iconSizes = { xs: 14, sm: 18, md: 20, lg: 24, xl: 32, xxl: 48 } as const;
export type IconSize = keyof typeof iconSizes;

export const sizes = {
  /** The least that a thumb gets, whatever is drawn inside it. */
  target: 48,
  /** What is drawn of a chip or a small button. */
  pill: 36,
  header: 60,
  tabBar: 62,
  rail: 105,
  badge: 20,
  progress: 6,
  disc: 44,
  discLarge: 64,
  thumbnail: 64,
  textArea: 112,
  seal: 112,
  hero: 150,
  heroWide: 300,
  map: 220,
  counter: 220,
  dial: 320,
} as const;

export const widths = {
  /** From here on, tabs become a rail and lists sit beside their detail. */
  wideFrom: 900,
  content: 1200,
  reading: 720,
  form: 480,
  drawer: 400,
  listPane: 380,
  sideMenu: 236,
  card: 220,
  tile: 150,
  fact: 130,
  smallTile: 100,
} as const;

export const durationsMs = { enter: 180, pulse: 900, toast: 4000 } as const;
