import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../contract/settings';
import type { KeyValueStorage } from '../services';
import { type StoredSettings, writeSettings } from './stored-settings';

export interface SettingsState extends StoredSettings {
  /** Changes whose save failed. They remain in `values`, and the next save includes them. */
  readonly unsavedChanges: Partial<Settings> | null;
}

const initialState: SettingsState = {
  values: DEFAULT_SETTINGS,
  access: 'writable',
  unsavedChanges: null,
};

/** Applies `changes` at once, then saves them. Empty `changes` retry a failed save. */
export const changeSettings = createAsyncThunk<
  undefined,
  Partial<Settings>,
  { state: { settings: SettingsState }; extra: KeyValueStorage }
>('settings/change', async (changes, { getState, extra: storage }) => {
  const { access, unsavedChanges } = getState().settings;
  if (access === 'writable') await writeSettings(storage, { ...unsavedChanges, ...changes });
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(changeSettings.pending, (state, { meta }) => {
        Object.assign(state.values, meta.arg);
      })
      .addCase(changeSettings.fulfilled, (state) => {
        state.unsavedChanges = null;
      })
      .addCase(changeSettings.rejected, (state, { meta }) => {
        state.unsavedChanges = { ...state.unsavedChanges, ...meta.arg };
      }),
  selectors: {
    selectSettings: (state) => state.values,
    selectStorageAccess: (state) => state.access,
    selectHasSaveFailed: (state) => state.unsavedChanges !== null,
  },
});

export const { selectSettings, selectStorageAccess, selectHasSaveFailed } = settingsSlice.selectors;
