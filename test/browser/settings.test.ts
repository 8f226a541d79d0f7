import { expect } from 'vitest';

import { expectFieldText, test } from './fixtures';

test('a toggle still applies to Try It after a restart', async ({ app }) => {
  await app.page.goto('/settings');
  await app.page.getByRole('switch', { name: 'Auto-diacritics' }).tap();

  await app.openTryIt();
  await app.typeText('cred ca ');

  await expectFieldText(app, 'cred ca ');
});

test("a change in the keyboard's sheet shows in Settings", async ({ tryIt }) => {
  await tryIt.openSheet();
  await tryIt.tapElement(tryIt.getElement('setting-autoDiacritics'));
  await tryIt.tapKey('done');

  await tryIt.selectTab('Settings');

  expect(await tryIt.page.getByRole('switch', { name: 'Auto-diacritics' }).isChecked()).toBe(false);
});
