import { type } from 'arktype';

import type { DictionaryManifest } from '../contract/manifest';

const manifestSchema = type('string.json.parse').to({
  version: 'string > 0',
  entryCount: 'number.integer > 0',
  checksum: /^[0-9a-f]{8}$/,
  builtAt: 'string.date',
});

/** Returns null when `manifestJson` is missing or invalid. */
export function parseManifest(manifestJson: string | null): DictionaryManifest | null {
  const manifest = manifestSchema(manifestJson);
  return manifest instanceof type.errors ? null : manifest;
}
