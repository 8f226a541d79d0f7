import { UNSEEN_WORD_PROBABILITY } from '../../src/engine/dictionary/ngram-table';
import { sum } from '../collections';
import type { Vocabulary } from '../statistics/vocabulary';
import type { TextGroup } from './text-group';

/** The probabilities of single words, by vocabulary id, mixed over the text groups. */
export class UnigramModel {
  /** The share of running text. */
  readonly frequencies: number[];
  /** The probability in a context that the word was never seen in. */
  readonly probabilities: number[];
  private readonly isName: boolean[];

  constructor(
    private readonly vocabulary: Vocabulary,
    groups: readonly TextGroup[],
  ) {
    this.isName = vocabulary.forms.map((form) => form !== form.toLowerCase());
    const totalShare = sum(groups.map((group) => group.weights.share));
    const mixGroups = (getRate: (group: TextGroup, id: number) => number): number[] =>
      vocabulary.forms.map((_, id) => {
        const rates = groups.map((group) =>
          this.isPredictedBy(group, id) ? group.weights.share * getRate(group, id) : 0,
        );
        return UNSEEN_WORD_PROBABILITY + sum(rates) / totalShare;
      });
    this.frequencies = mixGroups(
      (group, id) => group.getUnigramValue('counts', id) / group.tokenCount,
    );
    this.probabilities = mixGroups(
      (group, id) => group.getUnigramValue('continuationCounts', id) / group.bigramTypeCount,
    );
  }

  isPredictedBy(group: TextGroup, id: number): boolean {
    return group.weights.predictsNames || !this.isName[id];
  }

  /** Returns 0 for a form outside the vocabulary. */
  getFrequency(form: string): number {
    const id = this.vocabulary.findId(form);
    return id === undefined ? 0 : this.frequencies[id];
  }

  /** Adds `form` to the vocabulary if it is new, and `frequency` to both its probabilities. */
  addFrequency(form: string, frequency: number): void {
    const id = this.vocabulary.addWord(form);
    this.frequencies[id] = (this.frequencies[id] ?? UNSEEN_WORD_PROBABILITY) + frequency;
    this.probabilities[id] = (this.probabilities[id] ?? UNSEEN_WORD_PROBABILITY) + frequency;
  }
}
