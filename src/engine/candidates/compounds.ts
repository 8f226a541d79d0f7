import {
  ENCLITICS,
  INVERTED_CONDITIONALS,
  isPronounceable,
  LOAN_ENDINGS,
  POSSESSIVES,
  PROCLITICS,
} from '../../romanian/clitics';
import { stripDiacritics } from '../../romanian/letters';
import { getWordKey } from '../../romanian/word-key';
import { createUnlistedWord, type Lexicon, type Word } from '../dictionary/lexicon';
import { UNSEEN_WORD_PROBABILITY } from '../dictionary/ngram-table';
import type { TypedWord } from '../typed-word';

/** The lexicon lists every imperative and gerund with at least one of these pronouns. */
const LISTED_ENCLITICS = ['-le', '-te', '-vă', '-se'];
/** The frequency of an unlisted compound, relative to its host's. */
const COMPOUND_SHARE = 0.005;
const MIN_HOST_LENGTH = 2;

const ENCLITIC_KEYS = ENCLITICS.map(getWordKey);
const indexByBareForm = (forms: readonly string[]): Map<string, string> =>
  new Map(forms.map((form) => [stripDiacritics(form), form]));
const PREFIXES = indexByBareForm(PROCLITICS);
const SUFFIXES = indexByBareForm([...ENCLITICS, ...LOAN_ENDINGS, ...POSSESSIVES]);

/** Restores a hyphenated word that the lexicon lacks, part by part: "arata-mi-le". */
export function restoreTypedCompound(lexicon: Lexicon, typed: TypedWord): Word {
  const [head, ...tail] = stripDiacritics(typed.lowerCaseText).split('-');
  const suffix = SUFFIXES.get(tail.join('-'));
  const host = suffix === undefined ? undefined : findHost(lexicon, head, suffix);
  const restoredHead = PREFIXES.get(head) ?? host?.form ?? restorePart(lexicon, head);
  const restoredTail = suffix ?? tail.map((part) => restorePart(lexicon, part)).join('-');
  return createUnlistedWord(`${restoredHead}-${restoredTail}`, UNSEEN_WORD_PROBABILITY);
}

/** Reads letters that spell no word as a verb with clitics: "trimitemil", "naveam". */
export function findUnhyphenatedCompounds(lexicon: Lexicon, { key }: TypedWord): Word[] {
  const compounds: Word[] = [];
  const addCompound = (prefix: string, host: Word | undefined, suffix: string): void => {
    if (!host || !isPronounceable({ prefix, host: host.form, suffix })) return;
    compounds.push(
      createUnlistedWord(prefix + host.form + suffix, host.frequency * COMPOUND_SHARE),
    );
  };
  ENCLITIC_KEYS.forEach((cliticKey, index) => {
    if (!key.endsWith(cliticKey) || key.length - cliticKey.length < MIN_HOST_LENGTH) return;
    addCompound(
      '',
      findHost(lexicon, key.slice(0, -cliticKey.length), ENCLITICS[index]),
      `-${ENCLITICS[index]}`,
    );
  });
  if (key.startsWith('n') && key.length > MIN_HOST_LENGTH) {
    addCompound(
      'n-',
      selectMostFrequent(
        findSimpleSpellings(lexicon, key.slice(1)).filter((word) => !word.isForeign),
      ),
      '',
    );
  }
  return compounds;
}

/** A hyphen may stand for the initial î of the part after it: "se-ntâmplă". */
function restorePart(lexicon: Lexicon, part: string): string {
  const word = selectMostFrequent(findSimpleSpellings(lexicon, part));
  if (word) return word.lowerCaseForm;
  const elidedWord = selectMostFrequent(findSimpleSpellings(lexicon, `i${part}`));
  return elidedWord?.form.startsWith('î') ? elidedWord.form.slice(1) : part;
}

/** The spelling of `key` that can carry `suffix`: "sună" before "mă", but "suna" before "te-ar". */
function findHost(lexicon: Lexicon, key: string, suffix: string): Word | undefined {
  const spellings = findSimpleSpellings(lexicon, key).filter((word) => !word.isProperNoun);
  if (POSSESSIVES.includes(suffix))
    return selectMostFrequent(spellings.filter(({ form }) => !form.endsWith('a')));

  const isListedWith = (host: Word, enclitic: string): boolean =>
    lexicon
      .findSpellings(key + getWordKey(enclitic))
      .some(({ form }) => form === host.form + enclitic);
  const verbs = spellings.filter((word) =>
    LISTED_ENCLITICS.some((enclitic) => isListedWith(word, enclitic)),
  );
  const needsInfinitive = verbs.length > 0 && INVERTED_CONDITIONALS.includes(suffix);
  return selectMostFrequent(
    needsInfinitive ? spellings.filter(({ form }) => !form.endsWith('ă')) : verbs,
  );
}

function findSimpleSpellings(lexicon: Lexicon, key: string): Word[] {
  return lexicon.findSpellings(key).filter((word) => !word.form.includes('-'));
}

function selectMostFrequent(words: Word[]): Word | undefined {
  return words.sort((a, b) => b.frequency - a.frequency)[0];
}
