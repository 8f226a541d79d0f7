import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from '../../tools/paths';

/** Runs one of Expo's executables offline, and returns its standard output. */
export async function runExpo(
  executable: 'cli' | 'autolinking',
  args: readonly string[],
  options: { cwd: string; env?: Record<string, string> },
): Promise<string> {
  const executablePath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', executable);
  const { stdout } = await promisify(execFile)(process.execPath, [executablePath, ...args], {
    cwd: options.cwd,
    env: {
      ...process.env,
      // Vitest sets `test`, under which Expo and its Babel preset behave differently.
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...options.env,
    },
  });
  return stdout;
}
