import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { BUNDLE_PATH, DICTIONARY_PATH, MANIFEST_PATH } from '../paths';

/** Xcode and CocoaPods both take resources only from inside their target's directory. */
const RESOURCE_DIRECTORY = 'modules/engine/ios/keyboard/generated';

/** Copies the built bundle and dictionary to where the extension and the app's pod find them. */
export async function stageResources(projectRoot: string): Promise<void> {
  const outputDirectory = path.join(projectRoot, RESOURCE_DIRECTORY);
  await mkdir(outputDirectory, { recursive: true });
  for (const sourcePath of [BUNDLE_PATH, DICTIONARY_PATH, MANIFEST_PATH]) {
    await copyFile(sourcePath, path.join(outputDirectory, path.basename(sourcePath)));
  }
}
