export const colors = {
  page: '#FCFAF6',
  card: '#FFFFFF',
  recessed: '#F5EFE4',
  hairline: '#E8E2D8',
  outline: '#8B909B',
  navy: '#050D1E',
  navyLifted: '#16233D',
  secondary: '#5B6474',
  onNavy: '#FFFFFF',
  secondaryOnNavy: '#B9C0CE',
  hairlineOnNavy: '#47526A',
  gold: '#D7A35D',
  goldTint: '#F3E0B9',
  goldText: '#85591A',
  success: '#2E6D4C',
  successTint: '#E1F2E7',
  danger: '#9E4A44',
  dangerTint: '#FBE9E7',
  scrim: 'rgba(5, 13, 30, 0.7)',
  clear: 'rgba(5, 13, 30, 0)',
} as const;
export type ColorName = keyof typeof colors;

/** A text colour with the tint that it reads on. */
export const tones = {
  neutral: { text: 'secondary', fill: colors.recessed },
  strong: { text: 'onNavy', fill: colors.navy },
  gold: { text: 'goldText', fill: colors.goldTint },
  success: { text: 'success', fill: colors.successTint },
  danger: { text: 'danger', fill: colors.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
} as const;

export const space = { tight: 4, small: 8, gap: 12, margin: 18, section: 24 } as const;

export const radius = { field: 16, image: 20, card: 22, sheet: 28, pill: 999 } as const;

export const sizes = { target: 44, control: 52 } as const;

export const shadows = {
  card: '0 3px 10px rgba(5, 13, 30, 0.04)',
  raised: '0 6px 18px rgba(5, 13, 30, 0.18)',
} as const;
