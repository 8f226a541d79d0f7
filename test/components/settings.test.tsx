import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS } from '../../src/companion/ui/theme';
import { DEFAULT_SETTINGS, TOGGLE_SETTINGS } from '../../src/contract/settings';
import { createMemoryStorage } from '../memory-storage';
import { pressControl, renderApp } from './render-app';

test.each(TOGGLE_SETTINGS)('the $key toggle is kept across a restart', async ({ key, label }) => {
  const { storage } = await renderApp('/settings');
  await pressControl('switch', label.en);

  screen.unmount();
  await renderApp('/settings', { storage });

  expect(
    screen.getByRole('switch', { name: label.en, checked: !DEFAULT_SETTINGS[key] }),
  ).toBeVisible();
});

test('the skin tone picker marks the selected tone', async () => {
  await renderApp('/settings');
  await pressControl('radio', 'Medium skin tone');
  expect(screen.getByRole('radio', { name: 'Medium skin tone' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Default' })).not.toBeChecked();
});

test('the theme setting overrides the system appearance', async () => {
  await renderApp('/settings');
  await pressControl('radio', 'Dark');
  expect(screen.getByText('Typing')).toHaveStyle({ color: COLORS.dark.text });
});

test('a failed save is shown, and the change still applies', async () => {
  const { storage } = await renderApp('/settings');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressControl('switch', 'Haptics');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test('Retry saves the change that failed', async () => {
  const { storage } = await renderApp('/settings');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await pressControl('switch', 'Haptics');

  await pressControl('button', 'Retry');

  expect(await storage.getItem('settings.haptics')).toBe('true');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a save that overlaps a failed one includes its change', async () => {
  const { storage } = await renderApp('/settings');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  fireEvent.press(screen.getByRole('switch', { name: 'Haptics' }));
  await pressControl('switch', 'Key-press sound');

  expect(await storage.getItem('settings.haptics')).toBe('true');
});

test('settings from a newer version are not overwritten', async () => {
  const entries = { 'settings.schemaVersion': '2', 'settings.haptics': '"strong"' };
  await renderApp('/settings', { storage: createMemoryStorage(entries) });

  await pressControl('switch', 'Haptics');

  expect(entries).toEqual({ 'settings.schemaVersion': '2', 'settings.haptics': '"strong"' });
  expect(screen.getByRole('alert')).toHaveTextContent(/newer version/);
});

test('settings that could not be read are not overwritten', async () => {
  const storage = { getItem: () => Promise.reject(new Error('I/O error')), setItem: jest.fn() };
  await renderApp('/settings', { storage });

  await pressControl('switch', 'Haptics');

  expect(storage.setItem).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
});
