import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

const NETWORK_FILE_NAME = 'network.bin.gz';

/** Returns the file's contents, by name. */
export function encodeNetworkFile(weights: Uint8Array): Record<string, Uint8Array> {
  return { [NETWORK_FILE_NAME]: gzipSync(weights) };
}

export function readNetworkFile(directory: string): Uint8Array {
  return gunzipSync(readFileSync(path.join(directory, NETWORK_FILE_NAME)));
}
