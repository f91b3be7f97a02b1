import { test as base, expect } from '@playwright/test';

import { colors } from '@/constants/tokens';
import { Driver } from '@/dev/tools/driver';
import { serve } from '@/dev/tools/serve';

export { expect };

const rgb = (hex) => `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;
export const [GREEN, RED] = [rgb(colors.under), rgb(colors.over)];

export class App extends Driver {
  /** Opens the app at noon on `today`, with `records` in its store. */
  async open({ today = '2026-01-01', records = [] as any[], address = '/' } = {}) {
    await this.page.clock.setSystemTime(new Date(`${today}T12:00:00`));
    await this.seed(records);
    await this.page.goto(address);
    await this.button('Settings').waitFor();
  }

  /** The values in the browser's storage whose keys begin with `prefix`. */
  stored(prefix) {
    return this.page.evaluate(
      (start) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(start))
          .sort()
          .map((key) => localStorage[key]),
      prefix,
    );
  }

  /** The value on one line of a card. */
  fact(label) {
    return this.page
      .getByRole('group', { name: `${label}:` })
      .locator('[dir]')
      .filter({ hasText: /^[^a-z]*\d|—/ })
      .first();
  }

  async startVehicle({ Make = 'Peugeot', Model = '308', Plate = 'ab-123-cd' } = {}) {
    await this.tap('Add vehicle');
    await this.fill({ Make, Model, Plate });
  }

  /** Fills in the lease of the acceptance checks. */
  async enterLease(changes = {}) {
    await this.toggle('Lease mode');
    await this.fill({
      'Start date': '2025-01-01',
      'End date': '2027-01-01',
      'Odometer at contract start': '0',
      'Total cap': '30000',
      ...changes,
    });
  }

  /** Picks a PNG of 2000 × 1500. */
  async pickPhoto(colour = 'teal') {
    const png = await this.page.evaluate((fillStyle) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
      Object.assign(canvas.getContext('2d')!, { fillStyle }).fillRect(0, 0, 2000, 1500);
      return canvas.toDataURL().split(',')[1]!;
    }, colour);
    await this.pickFile('Choose photo from library', {
      name: 'car.png',
      mimeType: 'image/png',
      buffer: Buffer.from(png, 'base64'),
    });
    await this.button('Remove photo').waitFor();
  }

  async addReading(Odometer, Date?) {
    await this.tap('Add reading');
    await this.fill({ Odometer, ...(Date && { Date }) });
    await this.tap('Save');
  }
}

/** Every test also checks that no request leaves the app's origin, and that nothing is logged as an error. */
export const test = base.extend<{ app: App }, { site: string }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const { url, close } = await serve();
      await provide(url);
      close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),

  async app({ page, site }, provide) {
    const faults: string[] = [];
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== site && protocol !== 'data:') faults.push(request.url());
    });
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      const isBrowsersOwn = message.location().url.endsWith('/favicon.ico');
      if (message.type() === 'error' && !isBrowsersOwn) faults.push(message.text());
    });

    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});
