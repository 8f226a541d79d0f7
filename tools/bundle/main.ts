/** Bundles the keyboard and the engine into the one script that JavaScriptCore runs. */

import path from 'node:path';
import { build } from 'esbuild';
import { runCommand } from '../command';
import { escapeNonAscii } from '../escape-non-ascii';
import { BUNDLE_PATH, PROJECT_ROOT } from '../paths';
import { replaceFiles } from '../replace-files';

runCommand(async () => {
  const { outputFiles } = await build({
    entryPoints: [path.join(PROJECT_ROOT, 'src/embedded/main.ts')],
    write: false,
    bundle: true,
    format: 'iife',
    target: 'ios16.4',
    // Identifiers keep their names, so that a stack trace from a device can be read.
    minifyWhitespace: true,
    minifySyntax: true,
    logLevel: 'warning',
  });
  // JavaScriptCore keeps the source in memory, at one byte a character if it is all ASCII. esbuild
  // escapes everything except regular expressions.
  replaceFiles({ [BUNDLE_PATH]: escapeNonAscii(outputFiles[0].text) });
});
