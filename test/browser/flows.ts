import type { AppDriver } from '../../dev/automation/app-driver';

export async function chooseLongPressLetter(app: AppDriver, key: string, letter: string) {
  const option = app.keyboard.getByTestId(/^option-/).getByText(letter, { exact: true });
  await app.holdUntil(app.getElement(`key-${key}`), option);
  await app.touchscreen.moveTouch(await app.getCenter(option));
  await app.touchscreen.endTouch();
}

export async function doubleTapKey(app: AppDriver, name: string) {
  const center = await app.getCenter(app.getElement(`key-${name}`));
  // The page's clock stands still between the taps, so they are quick on any machine.
  await app.page.clock.setFixedTime(Date.now());
  await app.touchscreen.tapPoints(center, center);
  await app.page.clock.setSystemTime(Date.now());
}

export async function dragTrackpad(app: AppDriver, x: number, y: number) {
  await app.touchscreen.dragTouch(await app.startTrackpad(), { x, y });
  await app.touchscreen.endTouch();
}

export async function tapEmoji(app: AppDriver, ...emoji: string[]) {
  for (const symbol of emoji) await app.tapElement(app.getElement(`emoji-${symbol}`));
}

export async function chooseSkinTone(app: AppDriver, emoji: string, tonedEmoji: string) {
  const option = app.keyboard.getByText(tonedEmoji);
  await app.holdUntil(app.getElement(`emoji-${emoji}`), option);
  await app.touchscreen.endTouch();
  await app.tapElement(option);
}

export async function openLearnedWords(app: AppDriver) {
  await app.openSheet();
  await app.tapElement(app.getElement('tab-learnedWords'));
  await app.getElement('forgetLearnedWords').waitFor();
}

export function getLearnedWords(app: AppDriver) {
  return app.keyboard.getByTestId(/^word-/).allTextContents();
}

export async function forgetLearnedWords(app: AppDriver) {
  await app.tapElement(app.getElement('forgetLearnedWords'));
  await app.tapElement(app.getElement('forget'));
}

export async function selectOption(app: AppDriver, name: string) {
  await app.page.getByRole('radio', { name, exact: true }).tap();
}
