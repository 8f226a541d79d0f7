import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { Browser } from 'playwright-core';
import sirv from 'sirv';

import { BUILD_DIRECTORY } from '../../tools/paths';
import { spawnExpo } from '../expo-cli';
import { launchChromium } from './chromium';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

export interface PreviewServer {
  readonly url: string;
  readonly close: () => void;
}

/** Exports a production build of the preview, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const exporter = spawnExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { NODE_ENV: 'production' },
  });
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}.`);

  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}

/** Runs `task` with a browser and a served preview, and then closes both. */
export async function runWithPreview(
  task: (browser: Browser, url: string) => Promise<void>,
): Promise<void> {
  const browser = await launchChromium();
  try {
    const server = await startPreviewServer();
    await task(browser, server.url).finally(server.close);
  } finally {
    await browser.close();
  }
}
