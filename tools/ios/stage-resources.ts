import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { BUNDLE_PATH, DICTIONARY_PATH, MANIFEST_PATH } from '../paths';

/**
 * apple-targets makes each directory in `assets/` a folder reference, which Xcode copies whole.
 * Elsewhere in the target, Xcode chooses a build phase by each file's extension.
 */
const RESOURCE_DIRECTORY = 'modules/engine/ios/keyboard/assets/generated';

/** Copies the built bundle and dictionary to where the extension and the app's pod find them. */
export async function stageResources(projectRoot: string): Promise<void> {
  const outputDirectory = path.join(projectRoot, RESOURCE_DIRECTORY);
  await mkdir(outputDirectory, { recursive: true });
  for (const sourcePath of [BUNDLE_PATH, DICTIONARY_PATH, MANIFEST_PATH]) {
    await copyFile(sourcePath, path.join(outputDirectory, path.basename(sourcePath)));
  }
}
