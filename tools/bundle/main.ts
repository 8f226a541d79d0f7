/** Bundles the keyboard and the engine into the one script that JavaScriptCore runs. */

import path from 'node:path';
import { build } from 'esbuild';
import { runCommand } from '../command';
import { BUNDLE_PATH, PROJECT_ROOT } from '../paths';

runCommand(async () => {
  await build({
    entryPoints: [path.join(PROJECT_ROOT, 'src/embedded/main.ts')],
    outfile: BUNDLE_PATH,
    bundle: true,
    format: 'iife',
    target: 'ios16.4',
    // Identifiers keep their names, so that a stack trace from a device can be read.
    minifyWhitespace: true,
    minifySyntax: true,
    // JavaScriptCore keeps the source in memory, at one byte a character if it is all ASCII.
    charset: 'ascii',
    logLevel: 'warning',
  });
});
