import { colors } from '@sesafar/design-tokens';

export const qrLook = { margin: 2, color: { dark: colors.black, light: colors.white } };
