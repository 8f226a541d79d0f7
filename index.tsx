import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Linking } from 'react-native';

import {
  getEmojiVersion,
  getEngine,
  getManifestJson,
  isKeyboardEnabled,
  playKeyClick,
} from './modules/engine';
import { App } from './src/App';
import type { Services } from './src/companion/services';

const services: Services = {
  engine: getEngine(),
  manifestJson: getManifestJson(),
  locale: getLocales()[0].languageTag,
  emojiVersion: getEmojiVersion(),
  storage: AsyncStorage,
  isKeyboardEnabled,
  isTransparencyReduced: () => AccessibilityInfo.isReduceTransparencyEnabled(),
  openSystemSettings: () => Linking.openSettings(),
  playSound: playKeyClick,
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
};

registerRootComponent(() => <App services={services} />);
