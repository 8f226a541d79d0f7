import type { Browser, Locator } from 'playwright-core';
import { test as baseTest, expect, inject } from 'vitest';

import { AppDriver } from '../../dev/automation/app-driver';
import { launchChromium } from '../../dev/automation/chromium';

interface Fixtures {
  browser: Browser;
  /** A fresh installation, not yet launched. An uncaught error in it fails the test. */
  app: AppDriver;
  /** The same installation, with Try It open. */
  tryIt: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from the pattern.
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  app: async ({ browser }, provide) => {
    const app = await AppDriver.create(browser, { baseURL: inject('previewUrl') });
    const errors: string[] = [];
    app.page.on('pageerror', (error) => errors.push(error.message));
    await provide(app);
    await app.page.close();
    expect(errors).toEqual([]);
  },
  tryIt: async ({ app }, provide) => {
    await app.openTryIt();
    await provide(app);
  },
});

export async function expectFieldText(app: AppDriver, expected: string) {
  await expect.poll(() => app.field.inputValue()).toBe(expected);
}

export async function expectVisible(element: Locator) {
  await expect.poll(() => element.isVisible(), { message: `${element} is visible` }).toBe(true);
}
