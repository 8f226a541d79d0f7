import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/companion/AppProviders';
import type { Services } from '../../src/companion/services';
import { createFixedAnswerEngine } from '../fixed-answer-engine';
import { createMemoryStorage } from '../memory-storage';

const MANIFEST = {
  version: '2.5.0',
  entryCount: 1_234_567,
  checksum: '0a1b2c3d',
  builtAt: '2026-03-01T00:00:00.000Z',
};

/** Launches the app at `url` with stand-in services, and returns them. */
export async function renderApp(url: string, overrides: Partial<Services> = {}) {
  const services: Services = {
    engine: createFixedAnswerEngine({ si: 'și', maine: 'mâine' }),
    manifestJson: JSON.stringify(MANIFEST),
    locale: 'en-US',
    emojiVersion: 15,
    storage: createMemoryStorage(),
    isKeyboardEnabled: async () => false,
    isTransparencyReduced: async () => false,
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    playSound: jest.fn(),
    playHaptic: jest.fn(),
    ...overrides,
  };
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await flushPromises();
  return services;
}

export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

/** Activates keys as VoiceOver does. The browser tests cover touches. */
export function activateKeys(...keyNames: string[]) {
  for (const name of keyNames)
    act(() => screen.getByTestId(`key-${name}`).props.onAccessibilityTap());
}

export function getField() {
  return screen.getByTestId('text-field');
}

async function flushPromises() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}
