import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser } from 'playwright-core';
import sirv from 'sirv';

import { spawnExpo } from '../expo-cli';
import { launchChromium } from './chromium';

interface PreviewServer {
  readonly url: string;
  readonly close: () => void;
}

/** Exports a production build of the preview, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  // One directory for each run, because an export first deletes what another run may be serving.
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keyboard-preview-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  const exporter = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { NODE_ENV: 'production' },
  });
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}.`);

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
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
