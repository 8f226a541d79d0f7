import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { cpSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { DICTIONARY_DIRECTORY, PROJECT_ROOT } from '../tools/paths';

const PREVIEW_ROOT = path.join(PROJECT_ROOT, 'dev');
const EXPO_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, the CLI downloads React Native DevTools even when offline.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an Expo CLI command on the browser preview, with the current dictionary package. */
export function spawnExpo(args: readonly string[], options: SpawnOptions): ChildProcess {
  copyDictionaryToPublic();
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...options,
    cwd: PREVIEW_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
}

/** The package is a static file, not a bundled asset, so that the preview also runs without it. */
function copyDictionaryToPublic(): void {
  const publicDirectory = path.join(PREVIEW_ROOT, 'public/generated');
  rmSync(publicDirectory, { recursive: true, force: true });
  if (existsSync(DICTIONARY_DIRECTORY)) {
    cpSync(DICTIONARY_DIRECTORY, publicDirectory, { recursive: true });
  }
}
