import type { Browser, BrowserContextOptions, CDPSession, Locator, Page } from 'playwright-core';

import { type Point, Touchscreen } from './touchscreen';
import { VIEWPORTS } from './viewports';

const KEY_NAMES: Readonly<Record<string, string>> = {
  ' ': 'space',
  '\b': 'backspace',
  '\n': 'return',
};

export function getKeyId(character: string): string {
  return `key-${KEY_NAMES[character] ?? character}`;
}

/** Operates the preview by touch, for the browser tests, the benchmark and the screenshots. */
export class AppDriver {
  readonly touchscreen: Touchscreen;
  readonly keyboard: Locator;
  readonly field: Locator;

  private constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    this.touchscreen = new Touchscreen(session);
    this.keyboard = page.getByTestId('keyboard');
    this.field = page.getByTestId('text-field');
  }

  /** A fresh installation, on an English phone unless `options` say otherwise. */
  static async create(browser: Browser, options: BrowserContextOptions): Promise<AppDriver> {
    const page = await browser.newPage({
      viewport: VIEWPORTS.phone,
      locale: 'en-US',
      hasTouch: true,
      ...options,
    });
    return new AppDriver(page, await page.context().newCDPSession(page));
  }

  async openTryIt(): Promise<void> {
    await this.page.goto('/try-it');
    await this.getElement('key-a').waitFor();
  }

  /** Without it, a timing or a screenshot could silently show the fallback keyboard. */
  async assertEngineLoaded(): Promise<void> {
    if (await this.getElement('bar-message').isVisible()) {
      throw new Error('The dictionary package did not open. Run `npm run dictionary`.');
    }
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).tap();
  }

  /** The scene element with this id. */
  getElement(id: string): Locator {
    return this.keyboard.getByTestId(id);
  }

  async getCenter(element: Locator): Promise<Point> {
    const box = await element.boundingBox();
    if (box === null) throw new Error(`${element} is not visible.`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async tapElement(element: Locator): Promise<void> {
    await this.touchscreen.tapPoints(await this.getCenter(element));
  }

  async tapKey(name: string): Promise<void> {
    await this.tapElement(this.getElement(`key-${name}`));
  }

  /** Taps one key of the current layer for each character. `\b` is backspace. */
  async typeText(text: string): Promise<void> {
    for (const character of text) await this.tapElement(this.getElement(getKeyId(character)));
  }

  /** Presses `element` until `expected` appears, and leaves the touch active. */
  async holdUntil(element: Locator, expected: Locator): Promise<void> {
    await this.touchscreen.startTouch(await this.getCenter(element));
    await expected.waitFor();
  }

  /** Holds the space bar until the keys lose their labels. Returns the touch position. */
  async startTrackpad(): Promise<Point> {
    const center = await this.getCenter(this.getElement('key-space'));
    await this.touchscreen.startTouch(center);
    await this.keyboard.getByText(/^q$/i).waitFor({ state: 'hidden' });
    return center;
  }

  async openEmojiCategory(category: string): Promise<void> {
    await this.tapKey('emoji');
    await this.tapElement(this.getElement(`category-${category}`));
  }

  async openSheet(): Promise<void> {
    const bar = this.keyboard.getByTestId(/^(suggestion-middle|bar-empty|bar-message)$/);
    await this.holdUntil(bar, this.getElement('tab-settings'));
    await this.touchscreen.endTouch();
  }

  async getSuggestions(): Promise<string[]> {
    const labels = await this.keyboard
      .getByTestId(/^suggestion-(left|middle|right)$/)
      .allTextContents();
    return labels.filter((label) => label !== '');
  }
}
