import { AxeBuilder } from '@axe-core/playwright';

import { SCENES, stage } from '@/dev/tools/scenes';

import { expect, test } from './fixtures';

const TARGET = 48;
const ON_A_TABLET = ['garage', 'contract-help', 'chart-over-pace', 'plan-over-pace', 'settings'];

const shots = [
  ...Object.keys(SCENES).map((name) => ({ name, width: 390 })),
  ...ON_A_TABLET.map((name) => ({ name, width: 1180 })),
];

for (const { name, width } of shots) {
  test(`${name} at ${width} has no WCAG violation and no small target`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 844 });
    await stage(app, SCENES[name]!);

    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);

    const controls = page
      .locator('button, input, textarea, [role=radio], [role=switch]')
      .filter({ visible: true });
    const sizes = await controls.evaluateAll((all: HTMLElement[]) =>
      all.map((each) => ({
        label: each.ariaLabel,
        size: Math.min(each.offsetWidth, each.offsetHeight),
      })),
    );
    expect(sizes.filter(({ label, size }) => !label || size < TARGET)).toEqual([]);
  });
}

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a dialog ${moves ? 'springs in' : 'does not move under reduce-motion'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await app.startVehicle();
    const offsets = await page.evaluateHandle(() => {
      const seen = new Set<string>();
      new MutationObserver(() =>
        document
          .querySelectorAll<HTMLElement>('[aria-modal] [style*=translateY]')
          .forEach(({ style }) => seen.add(style.transform)),
      ).observe(document.body, { subtree: true, childList: true, attributes: true });
      return seen;
    });

    await app.tap('Back');
    await expect.poll(() => offsets.evaluate((seen) => seen.has('translateY(0px)'))).toBe(true);
    expect(await offsets.evaluate((seen) => seen.size > 1)).toBe(moves);
  });
}
