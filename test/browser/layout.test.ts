import type { Locator } from 'playwright-core';
import { expect } from 'vitest';

import { VIEWPORTS } from '../../dev/automation/viewports';
import { test } from './fixtures';

function getBounds(element: Locator): Promise<DOMRect> {
  return element.evaluate((node) => node.getBoundingClientRect().toJSON());
}

test.for(Object.entries(VIEWPORTS))(
  'the tallest keyboard fits between the field and the tab bar: %s',
  async ([, viewport], { app }) => {
    await app.page.setViewportSize(viewport);
    await app.openTryIt();
    await app.openEmojiCategory('smileys');

    const keyboard = await getBounds(app.keyboard);
    expect(keyboard.top).toBeGreaterThanOrEqual((await getBounds(app.field)).bottom);
    expect(keyboard.bottom).toBeLessThanOrEqual(
      (await getBounds(app.page.getByRole('tablist'))).top,
    );
  },
);
