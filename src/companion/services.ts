import { createContext, useContext } from 'react';

import type { Engine } from '../contract/engine';
import type { KeySound } from '../keyboard';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  /** Null when the dictionary package is missing or corrupt. */
  readonly engine: Engine | null;
  /** The package's manifest, not yet validated. Null when it cannot be read. */
  readonly manifestJson: string | null;
  /** A BCP 47 language tag, such as `ro-RO`. */
  readonly locale: string;
  /** The newest Unicode Emoji version that the system font draws. */
  readonly emojiVersion: number;
  readonly storage: KeyValueStorage;
  readonly isKeyboardEnabled: () => Promise<boolean>;
  readonly isTransparencyReduced: () => Promise<boolean>;
  /** Opens the app's page in the system settings. */
  readonly openSystemSettings: () => Promise<void>;
  readonly playSound: (sound: KeySound) => void;
  readonly playHaptic: () => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires an AppProviders ancestor.');
  return services;
}
