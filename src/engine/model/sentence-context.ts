import { MAX_CONTEXT_LENGTH } from '../../contract/engine';
import { normalizeLetters } from '../../romanian/letters';
import { SENTENCE_BOUNDARY, tokenize } from '../../romanian/tokenizer';
import { NO_ENTRY, type Word } from '../dictionary/lexicon';
import type { AffinityScorer, FormQuery } from '../network';
import type { LanguageModel } from './language-model';
import { NgramContext } from './ngram-context';

/** The tokens before a word, and what the language model expects after them. */
export class SentenceContext {
  readonly ngrams: NgramContext;
  readonly isSentenceStart: boolean;

  private readonly formScores = new Map<string, number[]>();
  private scoreAffinity: AffinityScorer | undefined;
  private readonly networkProbabilities = new Map<number, number>();

  constructor(
    readonly model: LanguageModel,
    readonly tokens: readonly string[],
  ) {
    const { lexicon } = model;
    const findEntry = (index: number): number =>
      lexicon.findTokenEntry(
        tokens[index] ?? SENTENCE_BOUNDARY,
        tokens[index - 1] === SENTENCE_BOUNDARY,
      );

    this.ngrams = new NgramContext(
      model.ngrams,
      findEntry(tokens.length - 2),
      findEntry(tokens.length - 1),
    );
    this.isSentenceStart = tokens[tokens.length - 1] === SENTENCE_BOUNDARY;
  }

  /** The trigram probability, which is cheap enough for every candidate. */
  estimateProbability(word: Word): number {
    return word.entry === NO_ENTRY
      ? this.ngrams.unigramWeight * word.frequency
      : this.ngrams.getProbability(word.entry);
  }

  /** The trigram probability that one of `nextEntries` follows `word`. */
  estimateProbabilityAfter(word: Word, nextEntries: readonly number[]): number {
    const entry =
      word.entry === NO_ENTRY ? this.model.lexicon.findTokenEntry(word.form, false) : word.entry;
    const ngrams = this.ngrams.appendEntry(entry);
    return nextEntries.reduce((total, nextEntry) => total + ngrams.getProbability(nextEntry), 0);
  }

  /** The form chooser's log-probabilities. Finishing a word repeats its last keystroke's query. */
  scoreForms(query: Omit<FormQuery, 'precedingTokens'>): number[] {
    const key = JSON.stringify(query);
    const scores =
      this.formScores.get(key) ??
      this.model.network.scoreForms({ ...query, precedingTokens: this.tokens });
    this.formScores.set(key, scores);
    return scores;
  }

  /** The affinity model's probability, which knows about agreement and the wider context. */
  getNetworkProbability(word: Word): number {
    if (word.entry === NO_ENTRY) return this.estimateProbability(word);
    const cachedProbability = this.networkProbabilities.get(word.entry);
    if (cachedProbability !== undefined) return cachedProbability;

    this.scoreAffinity ??= this.model.network.createAffinityScorer(this.tokens);
    const probability = word.frequency * Math.exp(this.scoreAffinity(word.form));
    this.networkProbabilities.set(word.entry, probability);
    return probability;
  }
}

export function readSentenceContext(model: LanguageModel, precedingText: string): SentenceContext {
  // The word after a slash is an alternative to the one before it, not its successor: "și/sau".
  const text = precedingText.slice(-MAX_CONTEXT_LENGTH).replace(/\/$/, ',');
  return new SentenceContext(model, tokenize(normalizeLetters(text)));
}
