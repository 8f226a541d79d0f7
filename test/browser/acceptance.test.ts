import { expect } from 'vitest';

import { expectFieldText, expectVisible, test } from './fixtures';
import {
  chooseLongPressLetter,
  chooseSkinTone,
  doubleTapKey,
  dragTrackpad,
  forgetLearnedWords,
  getLearnedWords,
  openLearnedWords,
  selectOption,
  tapEmoji,
} from './flows';

test('1: before the keyboard is enabled, Setup says so and Try It accepts typing', async ({
  app,
}) => {
  await app.page.goto('/');
  await expectVisible(app.page.getByText('Not enabled yet'));
  await app.selectTab('Try It');
  await app.typeText('salut');
  await expectFieldText(app, 'salut');
});

test('2: space restores diacritics', async ({ tryIt }) => {
  await tryIt.typeText('multumesc ');
  await expectFieldText(tryIt, 'mulțumesc ');
});

test('3: the preceding word selects the form', async ({ tryIt }) => {
  await tryIt.typeText('cred ca ');
  await expectFieldText(tryIt, 'cred că ');
});

test('4: one backspace undoes a replacement', async ({ tryIt }) => {
  await tryIt.typeText('si ');
  await expectFieldText(tryIt, 'și ');
  await tryIt.tapKey('backspace');
  await expectFieldText(tryIt, 'si');
});

test('5: completion tolerates a mistyped letter', async ({ tryIt }) => {
  await tryIt.typeText('frim');
  await expect.poll(() => tryIt.getSuggestions()).toContain('frumos');
});

test('6: the next word is predicted', async ({ tryIt }) => {
  for (const key of ['shift', 'm', 'i', 'numbers', '-']) await tryIt.tapKey(key);
  await tryIt.typeText('e tare dor de ');
  await expectFieldText(tryIt, 'Mi-e tare dor de ');
  expect(await tryIt.getSuggestions()).toContain('tine');
});

test('7: a near typo is corrected and a far-off string is kept', async ({ tryIt }) => {
  await tryIt.typeText('multumsec qzxv ');
  await expectFieldText(tryIt, 'mulțumesc qzxv ');
});

test('8: a long press on s gives U+0219', async ({ tryIt }) => {
  await chooseLongPressLetter(tryIt, 's', 'ș');
  await expectFieldText(tryIt, '\u0219');
});

test('9: two quick spaces end the sentence and turn on shift', async ({ tryIt }) => {
  await tryIt.typeText('buna');
  await doubleTapKey(tryIt, 'space');
  await expectFieldText(tryIt, 'bună. ');
  expect(await tryIt.getElement('key-shift').getAttribute('aria-selected')).toBe('true');
});

test('10: offline, every feature works and no request is made', async ({ app }) => {
  await app.page.goto('/', { waitUntil: 'networkidle' });
  await expectVisible(app.page.getByText('Not enabled yet'));
  const requestUrls: string[] = [];
  app.page.context().on('request', (request) => requestUrls.push(request.url()));
  app.page.on('websocket', (socket) => requestUrls.push(socket.url()));
  await app.page.context().setOffline(true);

  app.page.once('dialog', (dialog) => dialog.accept());
  await app.page.getByRole('button', { name: 'Open system settings' }).tap();
  await expectVisible(app.page.getByText('Enabled', { exact: true }));
  await app.selectTab('Privacy');
  await expectVisible(app.page.getByText('Word forms'));
  await app.selectTab('Settings');
  await app.page.getByRole('switch', { name: 'Key-press sound' }).tap();
  await app.page.getByRole('switch', { name: 'Haptics' }).tap();
  await selectOption(app, 'Dark');

  await app.selectTab('Try It');
  await app.typeText('qzxv qzxv si \b multumsec frim');
  await app.tapElement(app.keyboard.getByText('frumos', { exact: true }));
  await app.typeText('cred ca');
  await doubleTapKey(app, 'space');
  await chooseLongPressLetter(app, 't', 'Ț');
  for (const key of ['numbers', '1', 'symbols', '#', 'letters']) await app.tapKey(key);
  await dragTrackpad(app, -20, 0);
  await app.openEmojiCategory('people');
  await chooseSkinTone(app, '👋', '👋🏽');
  await app.tapKey('search');
  await app.typeText('inima');
  await tapEmoji(app, '❤️');
  await expectFieldText(app, 'qzxv qzxv si mulțumesc frumos cred că. Ț👋🏽❤️1#');

  await app.page.getByRole('button', { name: 'Clear', exact: true }).tap();
  await openLearnedWords(app);
  expect(await getLearnedWords(app)).toEqual(['qzxv']);
  await forgetLearnedWords(app);
  await expectVisible(app.keyboard.getByText('No learned words yet'));

  expect(requestUrls).toEqual([]);
});

test('11: Recent lists the used emoji, newest first', async ({ tryIt }) => {
  await tryIt.openEmojiCategory('smileys');
  await tapEmoji(tryIt, '😀', '😂', '😉');
  await tryIt.tapKey('letters');
  await tryIt.openEmojiCategory('recent');
  await expect
    .poll(() => tryIt.keyboard.getByTestId(/^emoji-/).allTextContents())
    .toEqual(['😉', '😂', '😀']);
});

test('11: "Forget learned words" empties the list', async ({ tryIt }) => {
  await tryIt.typeText('qzxv qzxv ');
  await openLearnedWords(tryIt);
  expect(await getLearnedWords(tryIt)).toEqual(['qzxv']);

  await forgetLearnedWords(tryIt);

  await expectVisible(tryIt.keyboard.getByText('No learned words yet'));
  expect(await getLearnedWords(tryIt)).toEqual([]);
});

test('12: a password field gets no suggestions and no replacement', async ({ tryIt }) => {
  await selectOption(tryIt, 'Password');
  for (const character of 'parola ') {
    await tryIt.typeText(character);
    expect(await tryIt.getSuggestions()).toEqual([]);
  }
  await expectFieldText(tryIt, 'parola ');
});
