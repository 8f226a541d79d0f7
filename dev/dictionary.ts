import CRC32 from 'crc-32';

import { parseManifest } from '../src/companion/manifest';
import type { Services } from '../src/companion/services';
import type { Engine } from '../src/contract/engine';
import { openEngine } from '../src/engine';

/** Loads the real engine. As on the phone, an unusable package gives a null engine. */
export async function loadDictionary(): Promise<Pick<Services, 'engine' | 'manifestJson'>> {
  let manifestJson: string | null = null;
  try {
    manifestJson = await (await fetchPackageFile('manifest.json')).text();
    return { manifestJson, engine: await loadEngine(manifestJson) };
  } catch (error) {
    console.warn('The dictionary package is unusable. Run `npm run dictionary`.', error);
    return { manifestJson, engine: null };
  }
}

async function loadEngine(manifestJson: string): Promise<Engine> {
  const manifest = parseManifest(manifestJson);
  if (manifest === null) throw new Error('manifest.json is not a valid manifest.');

  const buffer = await (await fetchPackageFile('dictionary.bin')).arrayBuffer();
  const checksum = CRC32.buf(new Uint8Array(buffer)) >>> 0;
  if (checksum !== Number.parseInt(manifest.checksum, 16)) {
    throw new Error(
      `dictionary.bin has CRC-32 ${checksum.toString(16)}; expected ${manifest.checksum}.`,
    );
  }
  return openEngine(buffer);
}

async function fetchPackageFile(fileName: string): Promise<Response> {
  const response = await fetch(`/generated/${fileName}`);
  if (!response.ok) throw new Error(`${fileName}: HTTP status ${response.status}.`);
  return response;
}
