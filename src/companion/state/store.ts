import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { KeyValueStorage } from '../services';
import { settingsSlice } from './settings-slice';
import { readSettings, type StoredSettings } from './stored-settings';
import { tryItSlice } from './try-it-slice';

const rootReducer = combineSlices(settingsSlice, tryItSlice);

function configureAppStore(storage: KeyValueStorage, settings: StoredSettings) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: { ...settingsSlice.getInitialState(), ...settings } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: storage } }),
  });
}

export type AppStore = ReturnType<typeof configureAppStore>;

export async function createAppStore(storage: KeyValueStorage): Promise<AppStore> {
  return configureAppStore(storage, await readSettings(storage));
}

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<typeof rootReducer>>();
