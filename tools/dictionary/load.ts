import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import type { Engine } from '../../src/contract/engine';
import type { DictionaryManifest } from '../../src/contract/manifest';
import { openEngine } from '../../src/engine';
import { DICTIONARY_PATH, MANIFEST_PATH } from '../paths';

export function computeChecksum(bytes: Uint8Array): string {
  return crc32(bytes).toString(16).padStart(8, '0');
}

/** Returns the built package, or null if it is missing or fails its manifest's checksum. */
export function loadPackage(): ArrayBuffer | null {
  try {
    const manifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as DictionaryManifest;
    const bytes = new Uint8Array(readFileSync(DICTIONARY_PATH));
    return computeChecksum(bytes) === manifest.checksum ? bytes.buffer : null;
  } catch {
    return null;
  }
}

export function loadEngine(): Engine | null {
  const buffer = loadPackage();
  return buffer && openEngine(buffer);
}
