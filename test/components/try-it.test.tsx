import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFixedAnswerEngine } from '../fixed-answer-engine';
import { createMemoryStorage } from '../memory-storage';
import { activateKeys, getField, pressControl, renderApp } from './render-app';

/** The events that iOS sends, in order, after a physical key has edited the native field. */
function pressHardwareKey(key: string, text: string) {
  const selection = { start: text.length, end: text.length };
  fireEvent(getField(), 'keyPress', { nativeEvent: { key } });
  fireEvent.changeText(getField(), text);
  fireEvent(getField(), 'selectionChange', { nativeEvent: { text, selection } });
}

test("space replaces a word with the engine's answer", async () => {
  await renderApp('/try-it');
  activateKeys(...'maine', 'space');
  expect(getField()).toHaveProp('value', 'mâine ');
});

test('backspace undoes a replacement', async () => {
  await renderApp('/try-it');
  activateKeys(...'si', 'space', 'backspace');
  expect(getField()).toHaveProp('value', 'si');
});

test('Clear discards the word being typed', async () => {
  await renderApp('/try-it');
  activateKeys('s');
  await pressControl('button', 'Clear');
  activateKeys('i', 'space');
  expect(getField()).toHaveProp('value', 'i ');
});

test('a change in Settings applies at once', async () => {
  await renderApp('/try-it');
  await pressControl('button', /^Settings, tab/);
  await pressControl('switch', 'Auto-diacritics');
  await pressControl('button', /^Try It, tab/);

  activateKeys(...'si', 'space');

  expect(getField()).toHaveProp('value', 'si ');
});

test('the system keyboard is suppressed', async () => {
  await renderApp('/try-it');
  expect(getField()).toHaveProp('showSoftInputOnFocus', false);
});

test('the password field is secure', async () => {
  await renderApp('/try-it');
  await pressControl('radio', 'Password');
  expect(getField()).toHaveProp('secureTextEntry', true);
});

test('a password does not carry over to another kind of field', async () => {
  await renderApp('/try-it');
  await pressControl('radio', 'Password');
  activateKeys(...'secret');
  await pressControl('radio', 'Text');
  expect(getField()).toHaveProp('value', '');
});

test('typing writes nothing to storage', async () => {
  const entries = {};
  await renderApp('/try-it', { storage: createMemoryStorage(entries) });
  activateKeys(...'maine', 'space');
  await pressControl('button', /^Setup, tab/);
  expect(entries).toEqual({});
});

test('a physical key goes through the keyboard, and its late selection event is ignored', async () => {
  await renderApp('/try-it', { engine: createFixedAnswerEngine({ nam: 'n-am' }) });
  activateKeys(...'nam');
  pressHardwareKey(' ', 'nam ');
  expect(getField()).toHaveProp('value', 'n-am ');
  expect(getField()).toHaveProp('selection', { start: 5, end: 5 });
});

test("a failed save from the keyboard's sheet is shown in Try It", async () => {
  const { storage } = await renderApp('/try-it');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  act(() => screen.getByLabelText('Keyboard settings').props.onAccessibilityTap());
  await pressControl('switch', /^Auto-diacritics/);

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('VoiceOver reaches a long-press letter through a custom action', async () => {
  await renderApp('/try-it');
  const { accessibilityActions, onAccessibilityAction } = screen.getByTestId('key-s').props;
  act(() => onAccessibilityAction({ nativeEvent: { actionName: accessibilityActions[0].name } }));
  expect(getField()).toHaveProp('value', 'ș');
});

test('the globe key explains itself', async () => {
  await renderApp('/try-it');
  activateKeys('globe');
  expect(screen.getByText(/globe key switches keyboards/)).toBeVisible();
});

test('keys give no sound or haptics by default', async () => {
  const services = await renderApp('/try-it');
  activateKeys('a');
  expect(services.playSound).not.toHaveBeenCalled();
  expect(services.playHaptic).not.toHaveBeenCalled();
});

test('keys give sound and haptics when both are on', async () => {
  const storage = createMemoryStorage({ 'settings.sound': 'true', 'settings.haptics': 'true' });
  const services = await renderApp('/try-it', { storage });
  activateKeys('a');
  expect(services.playSound).toHaveBeenCalledWith('letter');
  expect(services.playHaptic).toHaveBeenCalledTimes(1);
});
