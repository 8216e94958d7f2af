export const colors = {
  background: '#1C1C1B',
  surface: '#292927',
  surfaceRaised: '#343432',

  textPrimary: '#FFFFFF',
  textSecondary: '#C2C1BD',
  textTertiary: '#A3A29D',
  textInverse: '#0A0A0A',

  accent: '#FF7A45',
  highlight: '#FDC53B',
  success: '#8CC665',
  error: '#FF8A80',

  highlightTint: 'rgba(253, 197, 59, 0.12)',
  successTint: 'rgba(140, 198, 101, 0.12)',
  errorTint: 'rgba(255, 138, 128, 0.12)',

  selectedFill: '#FFFFFF',
  destructiveFill: '#BC3426',
  switchTrack: '#D74902',
  inactiveFill: '#565653',

  divider: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.36)',
  tabBar: 'rgba(34, 34, 33, 0.94)',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',

  gradientBurgundy: '#861301',
  gradientOrange: '#D74902',
  gradientGold: '#FDC53B',
  gradientCream: '#FFF3AB',
} as const;

export type ColorName = keyof typeof colors;
