import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../contract/settings';
import type { KeyValueStorage } from '../services';
import { type StoredSettings, writeSettings } from './stored-settings';

interface SettingsState extends StoredSettings {
  /** Every change since launch. Each save writes them all, so it also repairs a failed one. */
  readonly changes: Partial<Settings>;
  readonly hasSaveFailed: boolean;
}

const initialState: SettingsState = {
  values: DEFAULT_SETTINGS,
  access: 'writable',
  changes: {},
  hasSaveFailed: false,
};

/** Applies the given settings at once, then saves them. An empty object retries a failed save. */
export const changeSettings = createAsyncThunk<
  undefined,
  Partial<Settings>,
  { state: { settings: SettingsState }; extra: KeyValueStorage }
>('settings/change', async (_newValues, { getState, extra: storage }) => {
  const { access, changes } = getState().settings;
  if (access === 'writable') await writeSettings(storage, changes);
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(changeSettings.pending, (state, { meta }) => {
        Object.assign(state.values, meta.arg);
        Object.assign(state.changes, meta.arg);
      })
      .addCase(changeSettings.fulfilled, (state) => {
        state.hasSaveFailed = false;
      })
      .addCase(changeSettings.rejected, (state) => {
        state.hasSaveFailed = true;
      }),
  selectors: {
    selectSettings: (state) => state.values,
    selectStorageAccess: (state) => state.access,
    selectHasSaveFailed: (state) => state.hasSaveFailed,
  },
});

export const { selectSettings, selectStorageAccess, selectHasSaveFailed } = settingsSlice.selectors;
