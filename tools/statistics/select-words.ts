import { isEncodableForm } from '../../src/engine/dictionary/entry';
import { isCliticCompound } from '../../src/romanian/clitics';
import { stripDiacritics } from '../../src/romanian/letters';
import { getWordKey } from '../../src/romanian/word-key';
import { groupBy, sum } from '../collections';
import { readEnglishWords } from '../english-words';
import type { WordCount } from './word-counter';

const MAX_WORD_COUNT = 400_000;
/** Occurrences that admit a word which the spelling dictionary lacks. */
const MIN_UNLISTED_COUNT = 5;
/** A short unlisted word is usually a fragment, and would shield a typo from correction. */
const MIN_SHORT_UNLISTED_COUNT = 25;
const MAX_SHORT_WORD_LENGTH = 3;
const MIN_UNLISTED_LENGTH = 3;
/** An unlisted spelling lacks its marks when another spelling is this many times as frequent. */
const RIVAL_SPELLING_RATIO = 4;
/** An unlisted word is a misspelling when a similar word is this many times as frequent. */
const MISSPELLING_FREQUENCY_RATIO = 30;
/** The share of capitalized uses that makes a name of a word listed in lower case only. */
const MIN_UNLISTED_NAME_SHARE = 0.9;
const MIN_LISTED_NAME_SHARE = 0.1;
const ENGLISH_WORDS = readEnglishWords();
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

type Spelling = readonly [form: string, count: WordCount];

/**
 * Chooses the words that the statistics cover, each in its own case, most frequent first.
 * `listedForms` holds every form of the spelling dictionary.
 */
export function selectWords(
  counts: ReadonlyMap<string, WordCount>,
  listedForms: ReadonlySet<string>,
): string[] {
  const spellings = [...counts].filter(([form]) => isEncodableForm(form));
  const words = [...groupBy(spellings, ([form]) => form.toLowerCase())]
    .flatMap(([lowerCaseForm, variants]) =>
      selectCaseVariants(lowerCaseForm, variants, listedForms),
    )
    .sort(([formA, countA], [formB, countB]) => countB - countA || (formA < formB ? -1 : 1));
  const wordsByKey = groupBy(words, ([form]) => getWordKey(form));
  const getKeyCount = (key: string): number => wordsByKey.get(key)?.[0][1] ?? 0;

  const isAdmitted = (form: string, count: number): boolean => {
    if (listedForms.has(form)) return true;
    const key = getWordKey(form);
    const rivals = (wordsByKey.get(key) ?? []).filter(
      ([, rivalCount]) => rivalCount > RIVAL_SPELLING_RATIO * count,
    );
    if (rivals.some(([rival]) => getBareForm(rival) === getBareForm(form))) return false;
    if (isCliticCompound(form, (host) => listedForms.has(host))) return true;

    const isShort = key.length <= MAX_SHORT_WORD_LENGTH;
    const isName = form !== form.toLowerCase();
    if (
      key.length < MIN_UNLISTED_LENGTH ||
      count < (isShort ? MIN_SHORT_UNLISTED_COUNT : MIN_UNLISTED_COUNT)
    )
      return false;
    if (isName) return true;
    if (rivals.length > 0) return false;
    return listSimilarKeys(key).every(
      (other) => getKeyCount(other) < count * MISSPELLING_FREQUENCY_RATIO,
    );
  };

  return words
    .filter(([form, count]) => isAdmitted(form, count))
    .slice(0, MAX_WORD_COUNT)
    .map(([form]) => form);
}

/** Keeps "brad" and "Brad", folds "Guvernul" into "guvernul" and "bucurești" into "București". */
function selectCaseVariants(
  lowerCaseForm: string,
  variants: readonly Spelling[],
  listedForms: ReadonlySet<string>,
): [form: string, count: number][] {
  const total = sum(variants.map(([, count]) => count.total));
  const innerTotal = sum(variants.map(([, count]) => count.inner));
  const [name] = variants
    .filter(([form]) => form !== lowerCaseForm)
    .sort(([, a], [, b]) => b.inner - a.inner);
  if (!name) return [[lowerCaseForm, total]];

  const [nameForm, nameCount] = name;
  const nameShare = nameCount.inner / (innerTotal + 1);
  const isListedName = listedForms.has(nameForm);
  const isEnglish = ENGLISH_WORDS.has(lowerCaseForm);
  // English words are capitalized in the titles and brands of the press, but not in messages.
  if (isEnglish && !isListedName) return [[lowerCaseForm, total]];
  if (!isEnglish && !listedForms.has(lowerCaseForm)) {
    const lowerCaseCount = variants.find(([form]) => form === lowerCaseForm)?.[1].total ?? 0;
    return [
      [isListedName || nameCount.inner > 2 * lowerCaseCount ? nameForm : lowerCaseForm, total],
    ];
  }
  const minShare = isListedName ? MIN_LISTED_NAME_SHARE : MIN_UNLISTED_NAME_SHARE;
  if (nameShare < minShare) return [[lowerCaseForm, total]];
  return [
    [nameForm, total * nameShare],
    [lowerCaseForm, total * (1 - nameShare)],
  ];
}

function getBareForm(form: string): string {
  return stripDiacritics(form.toLowerCase());
}

/** Every key at one deletion, transposition, insertion or substitution from `key`. */
function listSimilarKeys(key: string): string[] {
  const similarKeys: string[] = [];
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    similarKeys.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET)
      similarKeys.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return similarKeys.filter((other) => other !== key);
}
