import { MARKERS } from '../../romanian/tokenizer';
import { getWordKey } from '../../romanian/word-key';
import { memoize } from '../memoize';
import { decodeEntry, END_LABEL } from './entry';
import { LEVEL_PROBABILITIES, MAX_LEVEL, UNSEEN_WORD_PROBABILITY } from './ngram-table';
import { WordFlag, type PackageSections } from './package-format';
import { findMemberRank } from './rank-index';
import { WordGraph, type EntryRange, type GraphPosition } from './word-graph';

export interface Word {
  /** The index in the lexicon. The markers, then the unknown word, follow the last entry. */
  readonly entry: number;
  /** With its diacritics, hyphens and capitals. */
  readonly form: string;
  readonly lowerCaseForm: string;
  /** The share of running text. */
  readonly frequency: number;
  readonly isProperNoun: boolean;
  readonly isOffensive: boolean;
  readonly isForeign: boolean;
}

/** The entry of a word that is composed or learned on the device. */
export const NO_ENTRY = -1;

export function createUnlistedWord(form: string, frequency: number): Word {
  return createWord(NO_ENTRY, form, frequency, 0);
}

function createWord(entry: number, form: string, frequency: number, flags: number): Word {
  const lowerCaseForm = form.toLowerCase();
  return {
    entry,
    form,
    lowerCaseForm,
    frequency,
    isProperNoun: form !== lowerCaseForm,
    isOffensive: (flags & WordFlag.offensive) !== 0,
    isForeign: (flags & WordFlag.foreign) !== 0,
  };
}

const KEY = /^[a-z]+$/;
const MAX_SPELLING_COUNT = 32;
const WORD_CACHE_CAPACITY = 512;
const KEY_CACHE_CAPACITY = 128;

export class Lexicon {
  readonly graph: WordGraph;
  readonly getWord = memoize(WORD_CACHE_CAPACITY, (entry: number) => this.readWord(entry));
  /** Every word with the given key: "sau", "său" and "s-au" for "sau". */
  readonly findSpellings = memoize(KEY_CACHE_CAPACITY, (key: string) => this.readSpellings(key));
  readonly entryCount: number;

  constructor(private readonly sections: PackageSections) {
    this.entryCount = sections.entryCount[0];
    this.graph = new WordGraph(sections, this.entryCount);
  }

  /** The words of a range that END_LABEL leads to. */
  getSpellings(range: EntryRange): Word[] {
    const words: Word[] = [];
    for (let entry = range.start; entry < range.end && words.length < MAX_SPELLING_COUNT; entry++) {
      words.push(this.getWord(entry));
    }
    return words;
  }

  /** The entry that stands for a token of running text, as in training. */
  findTokenEntry(token: string, isSentenceInitial: boolean): number {
    const markerIndex = MARKERS.indexOf(token);
    if (markerIndex >= 0) return this.entryCount + markerIndex;
    const lowerCaseToken = token.toLowerCase();
    let bestWord: Word | undefined;
    for (const word of this.findSpellings(getWordKey(token))) {
      if (word.form === token && !isSentenceInitial) return word.entry;
      if (word.lowerCaseForm === lowerCaseToken && word.frequency > (bestWord?.frequency ?? 0))
        bestWord = word;
    }
    return bestWord?.entry ?? this.entryCount + MARKERS.length;
  }

  isForeignToken(token: string): boolean {
    const lowerCaseToken = token.toLowerCase();
    return this.findSpellings(getWordKey(token)).some(
      ({ form, isForeign }) => isForeign && form === lowerCaseToken,
    );
  }

  private readSpellings(key: string): readonly Word[] {
    if (!KEY.test(key)) return [];
    let position: GraphPosition | undefined = this.graph.root;
    for (let index = 0; position && index <= key.length; index++) {
      position = this.graph.followLabel(
        position,
        index < key.length ? key.charCodeAt(index) : END_LABEL,
      );
    }
    return position ? this.getSpellings(position) : [];
  }

  private readWord(entry: number): Word {
    const form = decodeEntry(this.graph.getLabels(entry));
    const row = findMemberRank(this.sections.unigramIndex, entry);
    if (row < 0) return createWord(entry, form, UNSEEN_WORD_PROBABILITY, 0);
    const properties = this.sections.wordProperties[row];
    return createWord(entry, form, LEVEL_PROBABILITIES[properties & MAX_LEVEL], properties);
  }
}
