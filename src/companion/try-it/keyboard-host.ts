import { AccessibilityInfo } from 'react-native';

import type { Settings } from '../../contract/settings';
import {
  applyTextEffect,
  createKeyboard,
  createSnapshot,
  type Effect,
  type Environment,
  isTextEffect,
  type KeyboardInput,
  type Scene,
  type TextEffect,
} from '../../keyboard';
import type { Services } from '../services';
import { changeSettings, selectSettings } from '../state/settings-slice';
import type { AppStore } from '../state/store';
import {
  bufferChanged,
  selectBuffer,
  selectFieldKind,
  unavailableEffectRequested,
} from '../state/try-it-slice';

export interface KeyboardHost {
  readonly getScene: () => Scene;
  readonly subscribe: (listener: () => void) => () => void;
  readonly sendInput: (input: KeyboardInput) => void;
}

const ABSENT = { status: 'absent' } as const;

/** Runs the keyboard against Try It's text: it supplies the clock and performs the effects. */
export function createKeyboardHost(
  services: Services,
  store: AppStore,
  environment: Environment,
): KeyboardHost {
  const keyboard = createKeyboard(services.engine, {
    environment,
    records: { settings: ABSENT, learnedWords: ABSENT, recentEmoji: ABSENT },
  });
  const listeners = new Set<() => void>();
  let scene = keyboard.getScene();
  let wakeTimer: ReturnType<typeof setTimeout> | undefined;

  function sendInput(input: KeyboardInput): void {
    const text = createSnapshot(selectBuffer(store.getState()));
    const output = keyboard.dispatch({ ...input, time: Date.now(), text });

    clearTimeout(wakeTimer);
    if (output.wakeAt !== null) {
      wakeTimer = setTimeout(() => sendInput({ type: 'wake' }), output.wakeAt - Date.now());
    }
    scene = output.scene;
    output.effects.forEach(performEffect);
    listeners.forEach((listener) => listener());
  }

  function performEffect(effect: Effect): void {
    if (isTextEffect(effect)) return editText(effect);
    switch (effect.type) {
      case 'settingsChanged':
        return dispatchChangedSettings(effect.settings);
      case 'switchKeyboard':
      case 'dismissKeyboard':
        store.dispatch(unavailableEffectRequested(effect.type));
        return;
      case 'playSound':
        return services.playSound(effect.sound);
      case 'playHaptic':
        return services.playHaptic();
      case 'announce':
        return AccessibilityInfo.announceForAccessibility(effect.text);
      case 'save':
        // Learned words and recent emoji derive from Try It's text, which is never saved.
        return;
    }
  }

  function editText(effect: TextEffect): void {
    const state = store.getState();
    const isLineBreak = effect.type === 'insertText' && effect.text === '\n';
    // A secure field has a single line.
    if (isLineBreak && selectFieldKind(state) === 'password') return;
    store.dispatch(bufferChanged(applyTextEffect(selectBuffer(state), effect)));
  }

  function dispatchChangedSettings(settings: Settings): void {
    const current = selectSettings(store.getState());
    const changedEntries = Object.entries(settings).filter(
      ([key, value]) => value !== current[key as keyof Settings],
    );
    void store.dispatch(changeSettings(Object.fromEntries(changedEntries)));
  }

  return {
    sendInput,
    getScene: () => scene,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
