/**
 * Bundles tools/NAME/main.ts and runs it with the remaining arguments. Under tsx, every imported
 * name is a getter and every closure is wrapped, which makes the engine several times slower.
 */

import path from 'node:path';
import { build } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { runCommand } from './command';
import { BUILD_DIRECTORY } from './paths';
import { replaceFiles } from './replace-files';

runCommand(async () => {
  const [name, ...toolArguments] = process.argv.slice(2);
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, name, 'main.ts')],
    bundle: true,
    platform: 'node',
    write: false,
  });
  // paths.ts finds the project from __dirname, so the bundle must lie as deep as tools/ does.
  const bundlePath = path.join(BUILD_DIRECTORY, `${name}.js`);
  replaceFiles({ [bundlePath]: outputFiles[0].text });
  const { status } = spawnSync(process.execPath, [bundlePath, ...toolArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
