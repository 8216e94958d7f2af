export const spacing = { xxs: 4, xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;

export const radii = {
  banner: 14,
  input: 18,
  card: 22,
  gradientCard: 28,
  sheet: 32,
  tabBar: 34,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, control: 54, chip: 36, tabBar: 64 } as const;

export const motion = {
  entranceMs: 250,
  sheetSpring: { damping: 26, stiffness: 240, mass: 1, overshootClamping: true },
} as const;
