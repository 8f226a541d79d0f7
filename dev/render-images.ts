import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, BrowserContextOptions } from 'playwright-core';

import { runCommand } from '../tools/command';
import { PROJECT_ROOT } from '../tools/paths';
import { AppDriver } from './automation/app-driver';
import { runWithPreview } from './automation/preview-server';

const ICON_SIZE = 1024;
const SCREEN = { viewport: { width: 392, height: 672 }, deviceScaleFactor: 1.5 };

interface Screenshot {
  readonly name: string;
  readonly options: BrowserContextOptions;
  readonly prepareScreen: (app: AppDriver) => Promise<void>;
}

const SCREENSHOTS: readonly Screenshot[] = [
  {
    name: 'try-it',
    options: { colorScheme: 'light' },
    prepareScreen: (app) => app.typeText('cred ca maine ajung in bucuresti. iti multu'),
  },
  {
    name: 'emoji',
    options: { colorScheme: 'dark', locale: 'ro-RO' },
    async prepareScreen(app) {
      await app.typeText('abia astept sa te vad ');
      await app.openEmojiCategory('smileys');
      await app.tapElement(app.getElement('emoji-🥰'));
    },
  },
  {
    name: 'setup',
    options: { colorScheme: 'light' },
    prepareScreen: (app) => app.selectTab('Setup'),
  },
];

async function renderIcon(browser: Browser): Promise<void> {
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  await page.setContent(readFileSync(path.join(PROJECT_ROOT, 'assets/icon.svg'), 'utf8'));
  await page.locator('svg').screenshot({ path: path.join(PROJECT_ROOT, 'assets/icon.png') });
}

async function renderScreenshots(browser: Browser, baseURL: string): Promise<void> {
  for (const { name, options, prepareScreen } of SCREENSHOTS) {
    const app = await AppDriver.create(browser, { baseURL, ...SCREEN, ...options });
    await app.openTryIt();
    await app.assertEngineLoaded();
    await prepareScreen(app);
    // Lets the pressed state of the last control fade.
    await app.page.waitForTimeout(500);
    await app.page.screenshot({ path: path.join(PROJECT_ROOT, 'docs/images', `${name}.png`) });
  }
}

runCommand(() =>
  runWithPreview(async (browser, url) => {
    await renderIcon(browser);
    await renderScreenshots(browser, url);
  }),
);
