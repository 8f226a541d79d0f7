import { createChooserWindow, describeTypedWord } from '../../src/engine/network/chooser';
import {
  Attribute,
  openVocabulary,
  type Token,
  type Vocabulary,
} from '../../src/engine/network/vocabulary';
import { createLeftWindow, type Window } from '../../src/engine/network/window';
import { stripDiacritics } from '../../src/romanian/letters';
import { isMarker, LITERAL } from '../../src/romanian/tokenizer';
import { sum } from '../collections';
import { getFrequencyBucket } from './build-vocabulary';
import type { Random } from '../random';
import { getLowerCaseId, memoizeByTokenId } from './token-ids';
import type { TrainingData } from './training-data';
import { getCount, type WordCounts } from './word-counts';

/** What training needs to know about a token that has siblings. */
export interface Label {
  readonly typedReadings: readonly Token[];
  readonly candidates: readonly Token[];
  readonly writtenIndex: number;
  /** For each candidate, whether omitting some of its diacritics gives the written form. */
  readonly isMoreMarked: readonly boolean[];
  /** The same for all siblings, so that sampling leaves their probabilities unchanged. */
  readonly samplingRate: number;
}

export interface ChooserExample {
  readonly window: Window;
  readonly label: Label;
}

const LEFT_ONLY_RATE = 0.15;
// A message may end without punctuation, and its names may be typed without capitals.
const HIDDEN_PUNCTUATION_RATE = 0.1;
const LOWER_CASE_RATE = 0.15;
// A family that nearly always takes one form (și, în, de) teaches little, and is sampled less.
const EXAMPLES_PER_MINORITY_EXAMPLE = 10;
const MIN_EXAMPLES_PER_FAMILY = 100;

/** Returns a function that turns the ambiguous words of a sentence into examples. */
export function createExampleExtractor(
  { counts, families, vocabulary: tables }: TrainingData,
  random: Random,
): (tokenIds: readonly number[]) => ChooserExample[] {
  const vocabulary = openVocabulary(tables);
  const familyByForm = new Map(
    families
      .filter((forms) => forms.length > 1)
      .flatMap((forms) => forms.map((form) => [form, forms])),
  );
  const getToken = memoizeByTokenId(counts, vocabulary.describeToken);
  const getReadings = memoizeByTokenId(counts, vocabulary.describeReadings);
  const isPunctuation = memoizeByTokenId(counts, (token) => isMarker(token) && token !== LITERAL);
  const getLabel = memoizeByTokenId(counts, (token) => {
    const forms = familyByForm.get(token.toLowerCase());
    return forms ? createLabel(token, forms, counts, vocabulary) : null;
  });

  /** Reveals as much of the text after `index` as the keyboard might have. */
  function sampleFollowingIds(tokenIds: readonly number[], index: number): number[] {
    if (random() < LEFT_ONLY_RATE) return [];
    const ids = tokenIds.slice(index + 1, index + 3);
    if (ids.length < 2) return ids;
    const isFinishedByPunctuation = !isPunctuation(ids[0]) && isPunctuation(ids[1]);
    return isFinishedByPunctuation && random() >= HIDDEN_PUNCTUATION_RATE ? ids : [ids[0]];
  }

  return (casedIds) => {
    const tokenIds = random() < LOWER_CASE_RATE ? casedIds.map(getLowerCaseId) : casedIds;
    const tokens = tokenIds.map(getToken);
    const examples: ChooserExample[] = [];
    for (let index = 1; index < tokenIds.length; index++) {
      const label = getLabel(tokenIds[index]);
      if (!label || random() >= label.samplingRate) continue;
      const [next, afterNext] = sampleFollowingIds(tokenIds, index).map(getReadings);
      const window = createChooserWindow(
        createLeftWindow(tokens, index),
        label.typedReadings,
        next,
        afterNext,
      );
      examples.push({ window, label });
    }
    return examples;
  };
}

function createLabel(
  token: string,
  forms: readonly string[],
  counts: WordCounts,
  vocabulary: Vocabulary,
): Label {
  const writtenForm = token.toLowerCase();
  const writtenIndex = forms.indexOf(writtenForm);
  const formCounts = forms.map((form) => getCount(counts, form));
  const total = sum(formCounts);
  const minorityCount = total - Math.max(...formCounts);
  const candidates = forms.map((form) => [...vocabulary.describeToken(form)]);
  // Leave this occurrence out of the count, or a rare form's frequency would reveal the label.
  const written = candidates[writtenIndex];
  if (written[Attribute.Frequency] > 0)
    written[Attribute.Frequency] = getFrequencyBucket(formCounts[writtenIndex] - 1);
  return {
    typedReadings: describeTypedWord(vocabulary, writtenForm, token !== writtenForm),
    candidates,
    writtenIndex,
    isMoreMarked: forms.map((form) => isMoreMarked(form, writtenForm)),
    samplingRate: (MIN_EXAMPLES_PER_FAMILY + EXAMPLES_PER_MINORITY_EXAMPLE * minorityCount) / total,
  };
}

function isMoreMarked(form: string, writtenForm: string): boolean {
  if (form === writtenForm || form.length !== writtenForm.length) return false;
  const bareForm = stripDiacritics(form);
  return [...writtenForm].every(
    (letter, index) => letter === form[index] || letter === bareForm[index],
  );
}
