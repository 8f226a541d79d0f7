import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getField, pressControl, renderApp } from './render-app';

async function returnToForeground() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}

test('the status is "Not enabled yet" on a fresh installation', async () => {
  await renderApp('/');
  expect(screen.getByText('Not enabled yet')).toBeVisible();
});

test('the status refreshes on return to the app', async () => {
  const isKeyboardEnabled = jest.fn().mockResolvedValue(false);
  await renderApp('/', { isKeyboardEnabled });

  isKeyboardEnabled.mockResolvedValue(true);
  await returnToForeground();

  expect(screen.getByText('Enabled')).toBeVisible();
});

test('the status follows a system that reports the change late', async () => {
  const isKeyboardEnabled = jest.fn().mockResolvedValue(false);
  await renderApp('/', { isKeyboardEnabled });
  await returnToForeground();

  isKeyboardEnabled.mockResolvedValue(true);
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByText('Enabled')).toBeVisible();
});

test('the button opens the system settings', async () => {
  const services = await renderApp('/');
  await pressControl('button', 'Open system settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a failure to open the system settings is shown', async () => {
  await renderApp('/', { openSystemSettings: () => Promise.reject(new Error('refused')) });
  await pressControl('button', 'Open system settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/did not open/);
});

test('Setup leads to Try It', async () => {
  await renderApp('/');
  await pressControl('button', 'Try the keyboard');
  expect(getField()).toBeVisible();
});

test('a Romanian device gets Romanian text', async () => {
  await renderApp('/', { locale: 'ro-MD' });
  expect(screen.getByText('Încă nu este activată')).toBeVisible();
});
