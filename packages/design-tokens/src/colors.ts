export const colors = {
  olive: '#505542',
  /** A chip at rest on the olive band. */
  oliveLight: '#6C7060',
  text: '#3E432F',
  muted: '#64665A',
  cream: '#FDEDCC',
  pale: '#FFF8E1',
  paper: '#F6F1EB',
  rule: '#E4DDCF',
  white: '#FFFFFF',
  black: '#11130C',
  /** The outline of the one featured control. Too light for text. */
  gold: '#C99D5F',
  star: '#A9772B',
  disabled: '#AEB0A6',
  good: '#256B2B',
  goodGround: '#E3F1E1',
  waiting: '#86400E',
  waitingGround: '#FEF3C7',
  wrong: '#B3261E',
  wrongGround: '#FDECEA',
  scrim: 'rgba(17, 19, 12, 0.55)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Shapes are outlined. Only offering cards cast a shadow. */
export const shadows = { card: '0 1px 4px rgba(62, 67, 47, 0.18)' } as const;

export const opacities = { hovered: 0.95, pressed: 0.65, faded: 0.5 } as const;
