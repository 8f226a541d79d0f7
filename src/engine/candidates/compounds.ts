import { ENCLITICS, isPronounceable, LOAN_ENDINGS, PROCLITICS } from '../../romanian/clitics';
import { stripDiacritics } from '../../romanian/letters';
import { getWordKey } from '../../romanian/word-key';
import { createUnlistedWord, type Lexicon, type Word } from '../dictionary/lexicon';
import { UNSEEN_WORD_PROBABILITY } from '../dictionary/ngram-table';
import type { TypedWord } from '../typed-word';

/** The lexicon lists every imperative and gerund with at least one of these pronouns. */
const LISTED_ENCLITICS = ['-l', '-te', '-vă', '-se'];
/** The frequency of an unlisted compound, relative to its host's. */
const COMPOUND_SHARE = 0.005;
const MIN_HOST_LENGTH = 2;

const ENCLITIC_KEYS = ENCLITICS.map(getWordKey);
const indexByBareForm = (forms: readonly string[]): Map<string, string> =>
  new Map(forms.map((form) => [stripDiacritics(form), form]));
const PREFIXES = indexByBareForm(PROCLITICS);
const SUFFIXES = indexByBareForm([...ENCLITICS, ...LOAN_ENDINGS]);

/** Restores a hyphenated word that the lexicon lacks, part by part: "arata-mi-le". */
export function restoreTypedCompound(lexicon: Lexicon, typed: TypedWord): Word {
  const parts = stripDiacritics(typed.lowerCaseText).split('-');
  const restorePart = (part: string): string =>
    selectMostFrequent(findSimpleSpellings(lexicon, part))?.form.toLowerCase() ?? part;
  const [head, ...tail] = parts;
  const suffix = SUFFIXES.get(tail.join('-'));
  const restoredParts = suffix
    ? [PREFIXES.get(head) ?? findVerbHost(lexicon, head, suffix)?.form ?? restorePart(head), suffix]
    : [PREFIXES.get(head) ?? restorePart(head), ...tail.map(restorePart)];
  return createUnlistedWord(restoredParts.join('-'), UNSEEN_WORD_PROBABILITY);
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
      findVerbHost(lexicon, key.slice(0, -cliticKey.length), ENCLITICS[index]),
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

/** The spelling of `key` that can carry `suffix`: "sună" before "mă", but "suna" before "te-ar". */
function findVerbHost(lexicon: Lexicon, key: string, suffix: string): Word | undefined {
  const spellings = findSimpleSpellings(lexicon, key);
  const isListedWith = (host: Word, enclitic: string): boolean =>
    lexicon
      .findSpellings(key + getWordKey(enclitic))
      .some(({ form }) => form === host.form + enclitic);
  const hosts = spellings.filter((word) =>
    LISTED_ENCLITICS.some((enclitic) => isListedWith(word, enclitic)),
  );
  // An inverted conditional follows the infinitive, which never ends in ă.
  const isConditional = /(^|-)a[rșiț]$/.test(suffix);
  return selectMostFrequent(
    isConditional && hosts.length > 0
      ? spellings.filter((word) => !word.form.endsWith('ă'))
      : hosts,
  );
}

function findSimpleSpellings(lexicon: Lexicon, key: string): Word[] {
  return lexicon.findSpellings(key).filter((word) => !word.form.includes('-'));
}

function selectMostFrequent(words: Word[]): Word | undefined {
  return words.sort((a, b) => b.frequency - a.frequency)[0];
}
