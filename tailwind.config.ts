import type { Config } from 'tailwindcss';

import { colors, radii, widths } from './constants/tokens';

const inPixels = (sizes: Record<string, number>): Record<string, string> =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

export default {
  content: { relative: true, files: ['./{adapters,app,components}/**/*.{ts,tsx}'] },
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: inPixels(radii), width: inPixels(widths), maxWidth: inPixels(widths) },
  },
} satisfies Config;
