import { isHeldOut, readCorpus } from '../corpus/read-corpus';
import { PROJECT_CORPUS_PATH, STATISTICS_DIRECTORY } from '../paths';
import { readCountFiles } from '../statistics/count-files';
import { readNetworkFile } from '../statistics/network-file';
import type { PackageInputs } from './build-package';
import { readInflections } from './inflections';
import { readWordLists } from './word-lists';

export async function readPackageInputs(): Promise<PackageInputs> {
  const messages: string[] = [];
  await readCorpus(PROJECT_CORPUS_PATH, (sentence) => {
    if (!isHeldOut(sentence)) messages.push(sentence.text);
  });
  return {
    messages,
    wordLists: readWordLists(),
    corpusCounts: readCountFiles(STATISTICS_DIRECTORY),
    networkWeights: readNetworkFile(STATISTICS_DIRECTORY),
    inflections: readInflections(),
  };
}
