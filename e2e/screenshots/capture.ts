import AxeBuilder from '@axe-core/playwright';
import type { Locator } from '@playwright/test';

import { buildDemoChanges } from '../../dev/demo/demoAccount';
import { expect, test as base } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

export const test = base.extend<{ demoPhone: Phone }>({
  /** A phone at 12:40 PM today, on an account with seven months of records. */
  async demoPhone({ account, openPhone }, provide) {
    const now = new Date().setHours(12, 40, 0, 0);
    await account.pushChanges(
      ...buildDemoChanges({ ownerId: account.session.ownerId, now, monthCount: 7, signingsPerMonth: 14 }),
    );
    const phone = await openPhone({ session: account.session, time: now });
    await phone.expectText('Hello, Dana');
    await provide(phone);
  },
});

/**
 * Saves the screen as `screenshots/<theme>-<width>/<name>.png` and fails the test on a serious axe violation.
 * scrollTarget is scrolled to the top at each size.
 */
export async function captureScreen({ page }: Phone, name: string, scrollTarget?: Locator) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await scrollTarget?.evaluate(element => element.scrollIntoView());
      await saveSettledScreenshot(page, `screenshots/${colorScheme}-${viewport.width}/${name}.png`);
    }
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      // This rule is about keyboard scrolling in a browser, which a phone's scroll view does not need.
      .disableRules(['scrollable-region-focusable'])
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `${id}: ${nodes.map(node => node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)).join(' | ')}`,
      );
    expect.soft(seriousViolations, `${name} in ${colorScheme}`).toEqual([]);
  }
}

/** Takes screenshots until two in a row are equal, so that layout and animation have finished. */
async function saveSettledScreenshot(page: Phone['page'], path: string) {
  let previousImage = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isSettled = image.equals(previousImage);
    previousImage = image;
    expect(isSettled).toBe(true);
  }).toPass({ intervals: [50], timeout: 20_000 });
}
