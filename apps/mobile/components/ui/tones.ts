import { colors } from '@sesafar/design-tokens';

export const toneColors = {
  plain: colors.text,
  muted: colors.muted,
  olive: colors.olive,
  inverse: colors.white,
  cream: colors.cream,
  good: colors.good,
  waiting: colors.waiting,
  wrong: colors.wrong,
  star: colors.star,
  disabled: colors.disabled,
} as const;

/** The colour of a text or an icon. */
export type Tone = keyof typeof toneColors;

export const signals = {
  good: { ink: 'good', ground: colors.goodGround },
  waiting: { ink: 'waiting', ground: colors.waitingGround },
  wrong: { ink: 'wrong', ground: colors.wrongGround },
  neutral: { ink: 'plain', ground: colors.pale },
  solid: { ink: 'inverse', ground: colors.olive },
} as const satisfies Record<string, { ink: Tone; ground: string }>;

/** An ink on its ground, for tags and notices. */
export type Signal = keyof typeof signals;
