export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  /** Horizontal margin of a screen. */
  gutter: 16,
  /** Horizontal padding of rows and fields. */
  inset: 14,
  /** Gap between cards that belong together. */
  cardGap: 10,
} as const;

export const radii = {
  bar: 5,
  icon: 12,
  banner: 12,
  control: 16,
  card: 18,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  iconContainer: 40,
  row: 64,
  input: 50,
  button: 53,
} as const;
