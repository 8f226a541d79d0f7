import {
  CANDIDATE_SLOTS,
  createLeftWindow,
  defineTables,
  type Architecture,
  type Conjunction,
  type Window,
} from './features';
import {
  Attribute,
  CLASS_COUNT,
  FREQUENCY_BUCKET_COUNT,
  TAG_COUNT,
  type Vocabulary,
} from './vocabulary';

export interface FormQuery {
  /** Output of `tokenize` for the text before the word, in its own case. */
  readonly precedingTokens: readonly string[];
  /** Lower-case forms that differ only in diacritics and hyphens, such as sau, său and s-au. */
  readonly forms: readonly string[];
  /** Whether the word was typed with a capital. */
  readonly isCapitalized: boolean;
  /**
   * Nothing, the next token, or the next word and the punctuation marker that finished it.
   * The next word's diacritics are ignored.
   */
  readonly followingTokens: readonly string[];
}

const LEFT_SLOT_COUNT = 10;
const [LEFT_1, LEFT_2, LEFT_3, LEFT_4, ...FAR_LEFT] = Array(LEFT_SLOT_COUNT).keys();
const TYPED = LEFT_SLOT_COUNT;
const TYPED_SECOND_READING = LEFT_SLOT_COUNT + 1;
const NEXT = LEFT_SLOT_COUNT + 2;
const NEXT_SECOND_READING = LEFT_SLOT_COUNT + 3;
const AFTER_NEXT = LEFT_SLOT_COUNT + 4;

const { Hash, Tag, Ending1 } = Attribute;
const CLASSES = { LeftClass: CLASS_COUNT, RightClass: CLASS_COUNT };
const MORPHOLOGY = { ...CLASSES, Tag: TAG_COUNT, IsCapitalized: 2 };

function defineConjunction(
  candidateAttribute: Attribute,
  ...context: Conjunction['context']
): Conjunction {
  return { candidateAttribute, context };
}

/** The model that chooses among the forms of a typed word. */
export const CHOOSER: Architecture = {
  hiddenSize: 64,
  outputSize: 32,
  contextTables: [
    ...defineTables([LEFT_1], { ...MORPHOLOGY, Rank: 4000, Ending2: 256, Ending3: 1024 }),
    ...defineTables([LEFT_2], { ...MORPHOLOGY, Rank: 1500, Ending2: 256 }),
    ...defineTables([LEFT_3], { ...MORPHOLOGY, Rank: 300 }),
    ...defineTables([LEFT_4], { ...CLASSES, Rank: 200 }),
    ...defineTables(FAR_LEFT, { LeftClass: CLASS_COUNT, Rank: 200 }),
    ...defineTables([TYPED], { ...MORPHOLOGY, Rank: 2000, Ending1: 64, Ending3: 512 }),
    ...defineTables([TYPED_SECOND_READING], { ...CLASSES, Tag: TAG_COUNT }),
    ...defineTables([NEXT], { ...MORPHOLOGY, Rank: 4000, Ending2: 256, Ending3: 1024 }),
    ...defineTables([NEXT_SECOND_READING], { LeftClass: CLASS_COUNT, Tag: TAG_COUNT }),
    ...defineTables([AFTER_NEXT], { Rank: 64 }),
  ],
  candidateTables: defineTables(CANDIDATE_SLOTS, {
    ...CLASSES,
    Tag: TAG_COUNT,
    Rank: 16000,
    Frequency: FREQUENCY_BUCKET_COUNT,
    Ending1: 256,
    Ending3: 1024,
  }),
  conjunctions: [
    defineConjunction(Hash),
    defineConjunction(Hash, [LEFT_1, Hash]),
    defineConjunction(Hash, [NEXT, Hash]),
    defineConjunction(Hash, [LEFT_1, Hash], [LEFT_2, Hash]),
    defineConjunction(Hash, [LEFT_1, Hash], [NEXT, Hash]),
    defineConjunction(Hash, [LEFT_2, Hash]),
    defineConjunction(Ending1, [LEFT_1, Hash]),
    defineConjunction(Ending1, [NEXT, Hash]),
    defineConjunction(Ending1, [LEFT_1, Hash], [LEFT_2, Hash]),
    defineConjunction(Ending1, [LEFT_1, Hash], [NEXT, Hash]),
    defineConjunction(Tag, [LEFT_1, Hash]),
    defineConjunction(Tag, [NEXT, Hash]),
  ],
  conjunctionWeightCount: 1_500_000,
};

/** The window depends only on the letters that the forms share, so any subset scores alike. */
export function createChooserWindow(vocabulary: Vocabulary, query: FormQuery): Window {
  const window = createLeftWindow(vocabulary, query.precedingTokens, LEFT_SLOT_COUNT);
  const letters = query.forms[0].replaceAll('-', '');
  const typed = vocabulary.describeReadings(query.isCapitalized ? letters.toUpperCase() : letters);
  const [nextText, afterNextText] = query.followingTokens;
  const next = nextText === undefined ? [] : vocabulary.describeReadings(nextText);
  window[TYPED] = typed[0];
  window[TYPED_SECOND_READING] = typed[1];
  window[NEXT] = next[0];
  window[NEXT_SECOND_READING] = next[1];
  window[AFTER_NEXT] =
    afterNextText === undefined ? undefined : vocabulary.describeToken(afterNextText);
  return window;
}
