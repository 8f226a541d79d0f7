import { expect } from 'vitest';

import { VIEWPORTS } from '../../dev/automation/viewports';
import { expectFieldText, expectVisible, test } from './fixtures';
import {
  chooseLongPressLetter,
  chooseSkinTone,
  dragTrackpad,
  getLearnedWords,
  openLearnedWords,
} from './flows';

test('overlapping taps land in touch-down order', async ({ tryIt }) => {
  const { touchscreen } = tryIt;
  const first = await tryIt.getCenter(tryIt.getElement('key-n'));
  const second = await tryIt.getCenter(tryIt.getElement('key-u'));
  await Promise.all([
    touchscreen.startTouch(first, 0),
    touchscreen.startTouch(second, 1),
    touchscreen.endTouch(1),
    touchscreen.endTouch(0),
  ]);
  await expectFieldText(tryIt, 'nu');
});

test('a cancelled touch types nothing', async ({ tryIt }) => {
  await tryIt.touchscreen.startTouch(await tryIt.getCenter(tryIt.getElement('key-q')));
  await tryIt.session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await tryIt.typeText('da');
  await expectFieldText(tryIt, 'da');
});

test('sliding selects the second letter of a popup', async ({ tryIt }) => {
  await chooseLongPressLetter(tryIt, 'a', 'â');
  await expectFieldText(tryIt, 'â');
});

test('the trackpad moves the caret', async ({ tryIt }) => {
  await tryIt.typeText('mare');
  await dragTrackpad(tryIt, -28, 0);
  await tryIt.typeText('o');
  await expectFieldText(tryIt, 'moare');
});

test('holding backspace keeps deleting', async ({ tryIt }) => {
  await tryIt.field.fill('unu doi trei patru cinci');
  await tryIt.touchscreen.startTouch(await tryIt.getCenter(tryIt.getElement('key-backspace')));
  await expectFieldText(tryIt, '');
});

test('Recent has an empty state', async ({ tryIt }) => {
  await tryIt.openEmojiCategory('recent');
  await expectVisible(tryIt.keyboard.getByText('No recent emoji yet'));
});

test('choosing a skin tone types that emoji alone', async ({ tryIt }) => {
  await tryIt.openEmojiCategory('people');
  await chooseSkinTone(tryIt, '👌', '👌🏽');
  await tryIt.tapKey('space');
  await expectFieldText(tryIt, '👌🏽 ');
});

test('the skin tone picker opens beside its emoji in a scrolled grid', async ({ tryIt }) => {
  await tryIt.openEmojiCategory('people');
  await tryIt.getElement('emoji-👶').evaluate((cell) => cell.scrollIntoView({ block: 'center' }));
  const cell = await tryIt.getCenter(tryIt.getElement('emoji-👶'));

  await tryIt.holdUntil(tryIt.getElement('emoji-👶'), tryIt.keyboard.getByText('👶🏽'));

  const option = await tryIt.getCenter(tryIt.keyboard.getByText('👶🏽'));
  expect(cell.y - option.y).toBeGreaterThan(24);
  expect(cell.y - option.y).toBeLessThan(72);
});

test('the emoji grid mounts a row only when it is scrolled near', async ({ tryIt }) => {
  await tryIt.openEmojiCategory('flags');
  await expectVisible(tryIt.getElement('emoji-🏁'));
  expect(await tryIt.getElement('emoji-🇿🇼').count()).toBe(0);

  await expect
    .poll(async () => {
      await tryIt.getElement('keyboard-list').evaluate((list) => list.scrollBy(0, 400));
      return tryIt.getElement('emoji-🇿🇼').count();
    })
    .toBe(1);
});

test('a swipe reveals the button that deletes a learned word', async ({ tryIt }) => {
  await tryIt.typeText('qzxv qzxv wkqz wkqz ');
  await openLearnedWords(tryIt);
  const row = await tryIt.getCenter(tryIt.getElement('word-qzxv'));

  await tryIt.touchscreen.startTouch(row);
  await tryIt.touchscreen.dragTouch(row, { x: -140, y: 0 });
  await tryIt.touchscreen.endTouch();
  await tryIt.getElement('swipe-word-qzxv').click();

  await expect.poll(() => getLearnedWords(tryIt)).toEqual(['wkqz']);
});

test('a rotation keeps the word being typed', async ({ tryIt }) => {
  await tryIt.typeText('mai');
  await tryIt.page.setViewportSize(VIEWPORTS.phoneLandscape);
  await expect
    .poll(() => tryIt.keyboard.boundingBox())
    .toMatchObject({ width: VIEWPORTS.phoneLandscape.width });
  await tryIt.typeText('ne ');
  await expectFieldText(tryIt, 'mâine ');
});
