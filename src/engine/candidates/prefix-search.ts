import { END_LABEL } from '../dictionary/entry';
import type { NgramTable } from '../dictionary/ngram-table';
import {
  HAS_SIBLING_FLAG,
  LABEL_MASK,
  MAX_LETTER_EDGE_COUNT,
  TARGET_SHIFT,
  type GraphPosition,
  type WordGraph,
} from '../dictionary/word-graph';
import type { LanguageModel } from '../model/language-model';
import type { TypedWord } from '../typed-word';
import {
  BORDER_TOUCH_LIKELIHOOD,
  listPossibleErrors,
  MAX_DISTANCE,
  SUBSTITUTION,
  type LetterError,
} from './typing-errors';

/** A prefix in the lexicon that all the typed letters could stand for. */
export interface PrefixMatch {
  readonly position: GraphPosition;
  /** The words that end here. */
  readonly wordPosition: GraphPosition | undefined;
  readonly likelihood: number;
  readonly distance: number;
  /** The prefix is exact, or has one substitution after its second letter. */
  readonly isCompletable: boolean;
}

/** A path is abandoned when it cannot reach this share of the best match's probability. */
const BEAM_RATIO = 5e-3;
const MIN_MATCH_PROBABILITY = 3e-13;
/** How far the words that merely start with a prefix count toward its probability. */
const COMPLETION_SHARE = 0.1;
/** Admits any single error, and touches that landed near a border on top of it. */
const SINGLE_ERROR_LIKELIHOOD = SUBSTITUTION.likelihood;
/** Multiple errors are searched for only when no match reaches this probability. */
const SUFFICIENT_PROBABILITY = 3e-11;
/** Bounds the time of a keystroke, whatever is typed. */
const MAX_VISIT_COUNT = 2000;
/** By the number of letters left: only a part of a prefix's mass goes on to match them. */
const LOOKAHEAD_FACTORS = [1, 10, 100];
const MAX_LOOKAHEAD_FACTOR = 200;
/** Several letters that start a common word hide no early error, border touches aside. */
const TRUSTED_PREFIX_MASS = 1e-6;
const MIN_TRUSTED_PREFIX_LENGTH = 4;
const UNTRUSTED_TAIL_LENGTH = 2;
const EXACT_PREFIX_LENGTH = 2;

export function findPrefixMatches(model: LanguageModel, typed: TypedWord): PrefixMatch[] {
  const search = new PrefixSearch(model, typed);
  search.extendSearch(typed.key.length === 1 ? BORDER_TOUCH_LIKELIHOOD : SINGLE_ERROR_LIKELIHOOD);
  if (search.bestProbability < SUFFICIENT_PROBABILITY) search.extendSearch(0);
  return search.matches;
}

/** Walks the lexicon depth first, trying the typed letter before any error at each position. */
class PrefixSearch {
  readonly matches: PrefixMatch[] = [];
  bestProbability = 0;
  private minProbability = MIN_MATCH_PROBABILITY;
  private minLikelihood = Infinity;
  private maxLikelihood = Infinity;
  private visitCount = 0;
  private trustedLetterCount = 0;
  private readonly graph: WordGraph;
  private readonly ngrams: NgramTable;
  /** The typed letters, then END_LABEL. */
  private readonly labels: number[] = [];
  private readonly errors: readonly (readonly LetterError[])[];

  constructor(model: LanguageModel, typed: TypedWord) {
    this.graph = model.lexicon.graph;
    this.ngrams = model.ngrams;
    for (let index = 0; index < typed.key.length; index++)
      this.labels.push(typed.key.charCodeAt(index));
    this.labels.push(END_LABEL);
    this.errors = listPossibleErrors(typed);
  }

  /** Adds the matches from `minLikelihood` up to where the previous call stopped. */
  extendSearch(minLikelihood: number): void {
    this.maxLikelihood = this.minLikelihood;
    this.minLikelihood = minLikelihood;
    this.visitPosition(this.graph.root, 0, 1, 0, true, 1);
  }

  /** The first `index` typed letters are taken to mean `position`, which has at most `maxMass`. */
  private visitPosition(
    position: GraphPosition,
    index: number,
    likelihood: number,
    distance: number,
    isCompletable: boolean,
    maxMass: number,
  ): void {
    if (++this.visitCount > MAX_VISIT_COUNT) return;
    const remainingCount = this.labels.length - 1 - index;
    const next = this.graph.followLabel(position, this.labels[index]);
    if (remainingCount === 0) this.addMatch(position, next, likelihood, distance, isCompletable);
    else if (next)
      this.visitPosition(next, index + 1, likelihood, distance, isCompletable, maxMass);

    const errors = this.errors[index];
    const minProbability =
      this.minProbability * (LOOKAHEAD_FACTORS[remainingCount] ?? MAX_LOOKAHEAD_FACTOR);
    const minLikelihood =
      index < this.trustedLetterCount ? BORDER_TOUCH_LIKELIHOOD : this.minLikelihood;
    let mass = -1;
    for (let errorIndex = 0; errorIndex < errors.length; errorIndex++) {
      const error = errors[errorIndex];
      const nextLikelihood = likelihood * error.likelihood;
      if (nextLikelihood < minLikelihood || nextLikelihood * maxMass < minProbability) return;
      if (distance + error.distance > MAX_DISTANCE) continue;
      if (mass < 0) mass = this.ngrams.getUnigramMass(position);
      if (nextLikelihood * mass < minProbability) return;
      this.visitError(error, position, index, nextLikelihood, distance, mass);
    }
  }

  private visitError(
    error: LetterError,
    position: GraphPosition,
    index: number,
    likelihood: number,
    previousDistance: number,
    mass: number,
  ): void {
    const { graph, labels } = this;
    const { edges } = graph;
    const distance = previousDistance + error.distance;
    const isFirstLateError = previousDistance === 0 && index >= EXACT_PREFIX_LENGTH;
    const isCompletable =
      isFirstLateError && (error.kind === 'neighbor' || error.kind === 'substitution');
    const nextIndex = index + error.typedLetterCount;
    // Most errors lead nowhere, and checking a path is much cheaper than visiting it.
    let exactEnd = this.findExactEnd(nextIndex, likelihood, isCompletable);

    if (error.kind === 'omission' || error.kind === 'substitution') {
      // Near the root, or after another error, a second error right after this one matches too much.
      if (!isFirstLateError) exactEnd = Math.max(exactEnd, nextIndex + 1);
      let edge = position.node;
      do {
        const label = edges[edge] & LABEL_MASK;
        if (label === END_LABEL || label === labels[index]) continue;
        if (!graph.hasPath(edges[edge] >>> TARGET_SHIFT, labels, nextIndex, exactEnd)) continue;
        const next = graph.followEdge(position, edge);
        this.visitPosition(next, nextIndex, likelihood, distance, isCompletable, mass);
      } while (edges[edge++] & HAS_SIBLING_FLAG && edge < position.node + MAX_LETTER_EDGE_COUNT);
    } else {
      const next = this.followIntendedLetters(error, position, index);
      if (!next || !graph.hasPath(next.node, labels, nextIndex, exactEnd)) return;
      this.visitPosition(next, nextIndex, likelihood, distance, isCompletable, mass);
    }
  }

  private followIntendedLetters(
    error: LetterError,
    position: GraphPosition,
    index: number,
  ): GraphPosition | undefined {
    if (error.kind === 'insertion') return position;
    if (error.kind === 'neighbor') return this.graph.followLabel(position, error.label);
    const middle = this.graph.followLabel(position, this.labels[index + 1]);
    return middle && this.graph.followLabel(middle, this.labels[index]);
  }

  /** The labels from `start` to the result must match exactly: no error there is likely enough. */
  private findExactEnd(start: number, likelihood: number, isCompletable: boolean): number {
    const limit = isCompletable ? this.labels.length - 1 : this.labels.length;
    let end = start;
    while (end < limit && likelihood * this.errors[end][0].likelihood < this.minLikelihood) end++;
    return end;
  }

  private addMatch(
    position: GraphPosition,
    wordPosition: GraphPosition | undefined,
    likelihood: number,
    distance: number,
    isCompletable: boolean,
  ): void {
    const wordMass = wordPosition ? this.ngrams.getUnigramMass(wordPosition) : 0;
    const completionMass = isCompletable ? this.ngrams.getUnigramMass(position) : 0;
    const probability = likelihood * (wordMass + COMPLETION_SHARE * completionMass);
    if (probability < this.minProbability || likelihood >= this.maxLikelihood) return;
    const letterCount = this.labels.length - 1;
    if (
      distance === 0 &&
      completionMass >= TRUSTED_PREFIX_MASS &&
      letterCount >= MIN_TRUSTED_PREFIX_LENGTH
    ) {
      this.trustedLetterCount = letterCount - UNTRUSTED_TAIL_LENGTH;
    }
    this.bestProbability = Math.max(this.bestProbability, probability);
    this.minProbability = Math.max(this.minProbability, BEAM_RATIO * probability);
    this.matches.push({ position, wordPosition, likelihood, distance, isCompletable });
  }
}
