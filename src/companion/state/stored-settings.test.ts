import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createMemoryStorage } from '../../../test/memory-storage';
import { DEFAULT_SETTINGS } from '../../contract/settings';
import { readSettings, writeSettings } from './stored-settings';

test('empty storage gives the defaults', async () => {
  expect(await readSettings(createMemoryStorage())).toEqual({
    values: DEFAULT_SETTINGS,
    access: 'writable',
  });
});

test('written settings are read back', async () => {
  const storage = createMemoryStorage();
  const changes = { sound: true, skinTone: 4, theme: 'dark' } as const;
  await writeSettings(storage, changes);
  expect((await readSettings(storage)).values).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});

test.each([
  ['theme', '"da'],
  ['theme', '"sepia"'],
  ['skinTone', '6'],
  ['prediction', '"false"'],
  ['prediction', ''],
  ['schemaVersion', 'null'],
])('the corrupt entry %s = %s affects no other entry', async (key, text) => {
  const storage = createMemoryStorage({ [`settings.${key}`]: text, 'settings.sound': 'true' });
  expect(await readSettings(storage)).toEqual({
    values: { ...DEFAULT_SETTINGS, sound: true },
    access: 'writable',
  });
});

test('the valid entries of a newer version are used', async () => {
  const storage = createMemoryStorage({ 'settings.schemaVersion': '7', 'settings.sound': 'true' });
  expect(await readSettings(storage)).toMatchObject({
    values: { sound: true },
    access: 'newerVersion',
  });
});

test('any stored text gives a valid value', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
      const { values } = await readSettings(createMemoryStorage({ 'settings.theme': text }));
      expect(['system', 'light', 'dark']).toContain(values.theme);
    }),
    { seed: 1 },
  );
});
