import { sum } from '../collections';
import type { Source } from '../corpus/sources';
import type { CorpusCounts } from './count-files';
import { COUNT_GROUPS, getCountGroup, type CountGroup } from './count-groups';
import { countNgrams } from './ngram-counter';
import { readTokens } from './read-tokens';
import { selectWords } from './select-words';
import { Vocabulary } from './vocabulary';
import { WordCounter } from './word-counter';

const GROUP_PRIORITIES: Readonly<Record<CountGroup, number>> = {
  humanTalk: 20,
  machineTalk: 5,
  prose: 1,
};
const MIN_BIGRAM_PRIORITY = 2;
/** A trigram of a single sentence is never kept, so that no sentence can be reconstructed. */
const MIN_TRIGRAM_COUNT = 2;
const PASS_COUNT = 2;

/** Reads the sources twice: to choose the vocabulary, then to count its n-grams. */
export async function countCorpus(
  sources: readonly Source[],
  listedForms: ReadonlySet<string>,
  onProgress: (fraction: number) => void,
): Promise<CorpusCounts> {
  const totalByteCount = PASS_COUNT * sum(sources.map((source) => source.byteCount));
  let readByteCount = 0;
  const onRead = (byteCount: number): void => {
    readByteCount += byteCount;
    onProgress(readByteCount / totalByteCount);
  };

  const wordCounter = new WordCounter();
  await readTokens(sources, (tokens) => wordCounter.addTokens(tokens), onRead);
  const words = selectWords(wordCounter.counts, listedForms);
  wordCounter.counts.clear();

  const vocabulary = new Vocabulary(words);
  const ngrams = await countNgrams(
    (onSentence) =>
      readTokens(
        sources,
        (tokens, source) =>
          onSentence(vocabulary.encodeTokens(tokens), COUNT_GROUPS.indexOf(getCountGroup(source))),
        onRead,
      ),
    {
      vocabularySize: vocabulary.forms.length,
      groupPriorities: COUNT_GROUPS.map((group) => GROUP_PRIORITIES[group]),
      minBigramPriority: MIN_BIGRAM_PRIORITY,
      minTrigramCount: MIN_TRIGRAM_COUNT,
    },
  );
  return { words, ngrams };
}
