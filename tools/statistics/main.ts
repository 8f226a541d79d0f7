import path from 'node:path';
import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { InputError, resolveArgumentPath, runCommand } from '../command';
import { isHeldOut } from '../corpus/read-corpus';
import type { ProgressListener } from '../corpus/read-tokens';
import { encodeSourceTable, getProjectSource, listSources, type Source } from '../corpus/sources';
import { expandDictionary } from '../hunspell';
import { trainNetwork } from '../network';
import { PROJECT_CORPUS_PATH, STATISTICS_DIRECTORY } from '../paths';
import { replaceFiles } from '../replace-files';
import { countCorpus } from './count-corpus';
import { encodeCountFiles } from './count-files';
import { encodeNetworkFile } from './network-file';

const USAGE = 'Usage: npm run statistics -- [--open-only] [--counts-only] [--output DIR] DIR…';

runCommand(async () => {
  const { values: options, positionals: directories } = parseArgs({
    allowPositionals: true,
    options: {
      'open-only': { type: 'boolean' },
      'counts-only': { type: 'boolean' },
      output: { type: 'string' },
    },
  });
  if (directories.length === 0) throw new InputError(USAGE);
  const sources = await findSources(directories, options['open-only'] ?? false);
  const outputDirectory = options.output
    ? resolveArgumentPath(options.output)
    : STATISTICS_DIRECTORY;

  const files = {
    ...encodeSourceTable(sources),
    ...encodeCountFiles(
      await showProgress('Counting', (onProgress) =>
        countCorpus(sources, readListedForms(), onProgress),
      ),
    ),
  };
  if (!options['counts-only']) {
    const weights = await showProgress('Training', (onProgress) =>
      trainNetwork({
        sources: [...sources, getProjectSource()],
        isExcluded: (source, sentence) =>
          source.path === PROJECT_CORPUS_PATH && isHeldOut(sentence),
        onProgress,
      }),
    );
    Object.assign(files, encodeNetworkFile(weights));
  }
  replaceFiles(
    Object.fromEntries(
      Object.entries(files).map(([name, contents]) => [path.join(outputDirectory, name), contents]),
    ),
  );
  console.error(`Wrote ${Object.keys(files).join(', ')} to ${outputDirectory}.`);
});

async function findSources(directories: readonly string[], isOpenOnly: boolean): Promise<Source[]> {
  const sourceLists = await Promise.all(directories.map(resolveArgumentPath).map(listSources));
  const sources = sourceLists.flat().filter(({ rights }) => !isOpenOnly || rights === 'open');
  if (sources.length === 0) {
    throw new InputError(
      `Found no .tsv or .tsv.gz file${isOpenOnly ? ' marked "open"' : ''} in ${directories.join(', ')}.`,
    );
  }
  return sources;
}

function readListedForms(): Set<string> {
  const forms = new Set<string>();
  expandDictionary((form) => forms.add(form));
  return forms;
}

async function showProgress<Result>(
  label: string,
  run: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: `${label} [{bar}] {percentage}% {duration_formatted}`,
    noTTYOutput: true,
    notTTYSchedule: 30_000,
  });
  bar.start(1, 0);
  try {
    return await run((fraction) => bar.update(fraction));
  } finally {
    bar.stop();
  }
}
