import { type Browser, chromium, type Page } from '@playwright/test';
import { parseArgs } from 'node:util';

import { chromiumOptions } from './chromium';
import { Driver } from './driver';
import { SCENES, stage } from './scenes';
import { serve } from './serve';

const HEIGHT_BY_WIDTH: Record<string, number> = { 320: 640, 390: 844, 820: 1180, 1180: 820 };
const WORKERS = 4;

const README_PICTURES = [
  ['garage', 390],
  ['dashboard-over-pace', 390],
  ['contract-over-pace', 390],
  ['chart-over-pace', 390],
  ['garage', 1180],
] as const;

const { values: options } = parseArgs({
  options: {
    /** Only the pictures that the README shows, into docs/. */
    readme: { type: 'boolean', default: false },
    only: { type: 'string', default: '' },
    widths: { type: 'string', default: Object.keys(HEIGHT_BY_WIDTH).join() },
    locale: { type: 'string', default: 'en-GB' },
    'text-scale': { type: 'string', default: '1' },
    /** Makes the window tall enough for all that scrolls. */
    whole: { type: 'boolean', default: false },
    out: { type: 'string', default: '.cache/screenshots' },
  },
});

/** The browser build has no font scale. Large type grows less, as `Text` has it on a phone. */
function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((factor) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !style.fontFamily.includes('ionicons'))
      .map(({ element, style }) => ({
        element,
        size: parseFloat(style.fontSize),
        leading: parseFloat(style.lineHeight),
        lineSize: parseFloat(getComputedStyle(element.closest('[dir]') ?? element).fontSize),
      }));

    for (const { element, size, leading, lineSize } of texts) {
      const times = Math.min(factor, lineSize >= 30 ? 1.2 : lineSize >= 20 ? 1.6 : factor);
      element.style.fontSize = `${size * times}px`;
      if (leading) element.style.lineHeight = `${leading * times}px`;
    }
  }, scale);
}

async function shoot(
  browser: Browser,
  baseURL: string,
  name: string,
  width: number,
): Promise<void> {
  const height = HEIGHT_BY_WIDTH[width] ?? 844;
  const page = await browser.newPage({
    baseURL,
    locale: options.locale,
    viewport: { width, height },
    deviceScaleFactor: options.readme ? 1.5 : 1,
  });
  await stage(new Driver(page), SCENES[name] ?? {});
  await scaleText(page, Number(options['text-scale']));

  if (options.whole) {
    const hidden = await page.evaluate(() =>
      Math.max(
        ...[...document.querySelectorAll('div')].map((div) =>
          getComputedStyle(div).overflowY === 'auto' ? div.scrollHeight - div.clientHeight : 0,
        ),
      ),
    );
    await page.setViewportSize({ width, height: height + Math.min(hidden, 1400) });
    await page.waitForTimeout(600);
  }
  const folder = options.readme ? 'docs/screenshots' : options.out;
  await page.screenshot({ path: `${folder}/${name}-${width}.png` });
  await page.close();
}

async function main(): Promise<void> {
  const names = Object.keys(SCENES).filter((name) => new RegExp(options.only).test(name));
  const widths = options.widths.split(',').map(Number);
  const shots = (
    options.readme
      ? README_PICTURES
      : widths.flatMap((width) => names.map((name) => [name, width] as const))
  ).values();

  const site = await serve();
  const browser = await chromium.launch(chromiumOptions());
  const work = async (): Promise<void> => {
    for (const [name, width] of shots) await shoot(browser, site.url, name, width);
  };
  await Promise.all(Array.from({ length: WORKERS }, work));
  await browser.close();
  site.close();
}

void main();
