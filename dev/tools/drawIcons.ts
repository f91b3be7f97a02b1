import { chromium } from '@playwright/test';

import { colors } from '@/constants/tokens';

import { chromiumOptions } from './chromium';

interface Palette {
  used: string;
  left: string;
  needle: string;
}

const COLOUR: Palette = { used: colors.accent, left: colors.field, needle: colors.ink };
const WHITE: Palette = { used: colors.ink, left: colors.ink, needle: colors.ink };
const GROUND = `linear-gradient(${colors.card}, ${colors.canvas})`;

/** `share` is how much of the picture the mark fills. Android crops adaptive icons to a circle. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, share: 0.74, palette: COLOUR, ground: GROUND },
  { path: 'assets/adaptive-icon.png', size: 1024, share: 0.5, palette: COLOUR },
  { path: 'assets/adaptive-icon-monochrome.png', size: 1024, share: 0.5, palette: WHITE },
  { path: 'assets/notification-icon.png', size: 96, share: 0.96, palette: WHITE },
  { path: 'assets/splash.png', size: 1024, share: 1, palette: COLOUR },
  { path: 'dev/public/favicon.png', size: 64, share: 0.8, palette: COLOUR, ground: GROUND },
];

/** A dial whose needle stops short of the end. What is left of the arc is the leeway. */
function mark({ used, left, needle }: Palette): string {
  const arc = (from: number, degrees: number, stroke: string): string =>
    `<circle r="41" pathLength="360" stroke="${stroke}" stroke-dasharray="${degrees} 360" transform="rotate(${from})"/>`;

  return `<svg viewBox="-50 -55 100 100" fill="none" stroke-width="12" stroke-linecap="round">
    ${arc(140, 178, used)}${arc(340, 60, left)}
    <g fill="${needle}" transform="rotate(-45)"><circle r="9"/><path d="M0-6.5 27-1.6a1.6 1.6 0 0 1 0 3.2L0 6.5z"/></g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, share, palette, ground = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground}">
        <div style="width:${share * 100}%;display:grid">${mark(palette)}</div>`,
    );
    await page.screenshot({ path, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void drawIcons();
