import { expect } from 'vitest';

import { expectFieldText, test } from './fixtures';
import { selectOption, tapEmoji } from './flows';

test("a computer's keyboard types through the engine", async ({ tryIt }) => {
  await tryIt.page.keyboard.type('cred ca maine ajung in bucuresti ');
  await expectFieldText(tryIt, 'cred că mâine ajung în București ');
});

test("a computer's backspace undoes a replacement", async ({ tryIt }) => {
  await tryIt.page.keyboard.type('si ');
  await tryIt.page.keyboard.press('Backspace');
  await expectFieldText(tryIt, 'si');
});

test("a computer's keyboard types in the middle of the text", async ({ tryIt }) => {
  await tryIt.field.fill('\nda');
  await tryIt.page.keyboard.press('ArrowUp');
  await tryIt.page.keyboard.type('maine vin\n');
  await expectFieldText(tryIt, 'mâine vin\n\nda');
});

test('clicking a key leaves the caret in the field', async ({ tryIt }) => {
  const { x, y } = await tryIt.getCenter(tryIt.getElement('key-d'));
  await tryIt.page.mouse.click(x, y);
  await tryIt.page.keyboard.type('a');
  await expectFieldText(tryIt, 'da');
});

test("a computer's return key leaves the caret in the password field", async ({ tryIt }) => {
  await selectOption(tryIt, 'Password');
  // The delay lets a deferred blur run before the next key.
  await tryIt.field.press('Enter', { delay: 100 });
  await tryIt.page.keyboard.type('da');
  await expectFieldText(tryIt, 'da');
});

test('a key replaces the selection', async ({ tryIt }) => {
  await tryIt.typeText('mare');
  await tryIt.page.keyboard.press('Shift+ArrowLeft');
  await tryIt.typeText('i');
  await expectFieldText(tryIt, 'mari');
});

test('pasted text stays unchanged, cedillas included', async ({ tryIt }) => {
  const pasted = '\u015Fi \u0163ara maine ';
  await tryIt.page.context().grantPermissions(['clipboard-write']);
  await tryIt.page.evaluate((text) => navigator.clipboard.writeText(text), pasted);
  await tryIt.page.keyboard.press('ControlOrMeta+v');
  await tryIt.typeText('si ');
  await expectFieldText(tryIt, `${pasted}și `);
});

test('neither the text nor the learned words are stored', async ({ tryIt }) => {
  await tryIt.typeText('qzxv qzxv ');
  await tryIt.selectTab('Setup');
  expect(await tryIt.page.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
});

test("a computer's keyboard edits the emoji search", async ({ tryIt }) => {
  await tryIt.tapKey('emoji');
  await tryIt.tapKey('search');
  for (const key of [...'inimx', 'Backspace', 'a']) await tryIt.page.keyboard.press(key);
  await tapEmoji(tryIt, '❤️');
  await expectFieldText(tryIt, '❤️');
});

test('the field scrolls to a line that is typed below its edge', async ({ tryIt }) => {
  await tryIt.field.fill('da\n'.repeat(30));
  await tryIt.typeText('\n\n\n');
  const getHiddenHeight = () =>
    tryIt.field.evaluate((field) => field.scrollHeight - field.scrollTop - field.clientHeight);
  await expect.poll(getHiddenHeight).toBeLessThan(1);
});
