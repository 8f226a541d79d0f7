import { readTrainingTokens, type ProgressListener } from '../corpus/read-tokens';
import type { Source } from '../corpus/sources';
import type { CorpusCounts } from './count-files';
import { COUNT_GROUPS, getCountGroup, type CountGroup } from './count-groups';
import { countNgrams } from './ngram-counter';
import { createRepeatDetector } from './repeat-detector';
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
  onProgress: ProgressListener,
): Promise<CorpusCounts> {
  const readPass = (
    passIndex: number,
    onTokens: (tokens: string[], source: Source) => void,
  ): Promise<void> => {
    const isRepeat = createRepeatDetector();
    return readTrainingTokens(
      { sources, isExcluded: (_, { text }) => isRepeat(text) },
      onTokens,
      (fraction) => onProgress((passIndex + fraction) / PASS_COUNT),
    );
  };

  const wordCounter = new WordCounter();
  await readPass(0, (tokens) => wordCounter.addTokens(tokens));
  const words = selectWords(wordCounter.counts, listedForms);
  wordCounter.counts.clear();

  const vocabulary = new Vocabulary(words);
  const ngrams = await countNgrams(
    (onSentence) =>
      readPass(1, (tokens, source) =>
        onSentence(vocabulary.encodeTokens(tokens), COUNT_GROUPS.indexOf(getCountGroup(source))),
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
