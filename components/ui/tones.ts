import type { ColorName } from '@/constants/tokens';

export type Tone = 'neutral' | 'accent' | 'under' | 'over';

export const WASHES: Record<Tone, string> = {
  neutral: 'border-line bg-card',
  accent: 'border-accent-edge bg-accent-wash',
  under: 'border-under-edge bg-under-wash',
  over: 'border-over-edge bg-over-wash',
};

/** The colour of text and icons on each wash. */
export const INKS = {
  neutral: 'soft',
  accent: 'accent',
  under: 'under',
  over: 'over',
} as const satisfies Record<Tone, ColorName>;
