import * as elementAccessibility from '../../src/companion/keyboard-view/element-accessibility';
import * as windowClass from '../../src/companion/ui/use-window-class';
import { activateKeys, renderApp } from './render-app';

/** Every scene element calls getAccessibilityProps once per render. */
function recordRenderedIds(action: () => void) {
  const spy = jest.spyOn(elementAccessibility, 'getAccessibilityProps');
  action();
  const ids = spy.mock.calls.map(([element]) => element.id);
  spy.mockRestore();
  return ids;
}

test('a keystroke renders only the suggestion that it changed', async () => {
  await renderApp('/try-it');
  activateKeys('s');
  expect(recordRenderedIds(() => activateKeys('i'))).toEqual(['suggestion-middle']);
});

test('shift renders the letter keys, but not the keys that look the same', async () => {
  await renderApp('/try-it');
  const renderedIds = recordRenderedIds(() => activateKeys('shift'));
  expect(renderedIds).toContain('key-q');
  expect(renderedIds).not.toContain('key-space');
});

test('a keystroke does not render the screen around the field', async () => {
  const screenHook = jest.spyOn(windowClass, 'useWindowClass');
  await renderApp('/try-it');
  expect(screenHook).toHaveBeenCalled();

  screenHook.mockClear();
  activateKeys(...'si', 'space');

  expect(screenHook).not.toHaveBeenCalled();
});
