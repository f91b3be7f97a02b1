/** The look, as values. Tailwind reads these; code that cannot take a class imports them. */

export const colors = {
  canvas: '#0F172A',
  well: '#18212F',
  card: '#1E293B',
  line: '#334155',
  field: '#64748B',
  scrim: '#020617',

  ink: '#FFFFFF',
  soft: '#CBD5E1',
  muted: '#94A3B8',

  // Washes are opaque: red text fails contrast on a translucent one.
  accent: '#FFD700',
  'accent-wash': '#3F3D22',
  'accent-edge': '#625D29',
  under: '#4ADE80',
  'under-wash': '#133A34',
  'under-edge': '#1F5846',
  over: '#F87171',
  'over-wash': '#3C202F',
  'over-edge': '#5D313E',
  time: '#60A5FA',
} as const;

export type ColorName = keyof typeof colors;

export const radii = { control: 16, card: 24, hero: 32, sheet: 40 } as const;

export const widths = {
  /** Below this a phone is small. */
  small: 360,
  /** From this the Garage is a split view. */
  tablet: 768,
  /** From this there is room for two columns beside the list. */
  wide: 1060,
  list: 350,
  form: 560,
  page: 1120,
} as const;

/** A window lower than this is a phone in landscape, or a split screen. */
export const SHORT_WINDOW_HEIGHT = 500;

export const GUTTER = 20;

/** A spring comes to rest in one and a half times its `duration`: 300 ms. */
export const SPRING = { duration: 200, dampingRatio: 0.8 } as const;
