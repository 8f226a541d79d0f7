import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';

test('Privacy shows the version of the dictionary package', async () => {
  await renderApp('/privacy');
  expect(screen.getByText('2.5.0')).toBeVisible();
});

test.each([
  ['missing', null],
  ['truncated', '{"version":"2.5'],
  ['incomplete', '{"version":"2.5.0"}'],
])('the version is unknown when the manifest is %s', async (_, manifestJson) => {
  await renderApp('/privacy', { manifestJson });
  expect(screen.getByText('Unknown')).toBeVisible();
});

test.each(['/', '/try-it', '/privacy'])(
  '%s shows the reinstall hint without an engine',
  async (url) => {
    await renderApp(url, { engine: null });
    expect(screen.getByRole('alert')).toHaveTextContent(/Reinstall the app/);
  },
);
