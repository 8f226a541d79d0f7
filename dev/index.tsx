import '@expo/metro-runtime';
import './page.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import type { Services } from '../src/companion/services';
import { loadDictionary } from './dictionary';
import { playKeyClick } from './key-click';
import { emulateNativeInput } from './native-input';
import { isKeyboardEnabled, openSystemSettings } from './system-settings';

/** A browser does not report what its emoji font draws; current systems draw this version. */
const EMOJI_VERSION = 15;
const VIBRATION_MS = 10;

async function startPreview(): Promise<void> {
  const services: Services = {
    ...(await loadDictionary()),
    locale: navigator.language,
    emojiVersion: EMOJI_VERSION,
    storage: AsyncStorage,
    isKeyboardEnabled,
    isTransparencyReduced: async () => matchMedia('(prefers-reduced-transparency)').matches,
    openSystemSettings,
    playSound: playKeyClick,
    playHaptic: () => navigator.vibrate?.(VIBRATION_MS),
  };
  emulateNativeInput();
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
